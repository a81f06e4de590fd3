import { formatCents } from '@wagelight/core/money/format';
import { dayRange, type DayRange } from '@wagelight/core/time/calendar';
import { formatDuration, speakDuration } from '@wagelight/core/time/format';
import { totalsIn } from '@wagelight/core/today/totals';
import type { Today } from '@wagelight/record/today/readToday';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useLive } from '../../store/useLive';
import { StatTile, StatTiles } from '../../ui/StatTile';
import { ThresholdTile } from '../month/ThresholdTile';

interface TotalsTileProps {
  label: string;
  icon: LucideIcon;
  work: Today['work'];
  range: DayRange;
}

function TotalsTile({ work, range, ...tile }: TotalsTileProps): ReactElement {
  const words = useLive(now => {
    const { seconds, cents } = totalsIn(work, now, range);
    const hint = `${formatCents(cents)} estimate`;
    return { value: formatDuration(seconds), hint, spoken: `${speakDuration(seconds)}, ${hint}` };
  });
  return <StatTile {...tile} {...words} />;
}

export function TodayTiles({ today: { work, day, week } }: { today: Today }): ReactElement {
  return (
    <StatTiles>
      <TotalsTile label="This week" icon={Clock} work={work} range={week} />
      <ThresholdTile
        otherwise={<TotalsTile label="Today" icon={Sun} work={work} range={dayRange(day)} />}
      />
    </StatTiles>
  );
}
