import { weekdayOf } from '@wagelight/core/time/calendar';
import { formatDuration, speakDuration, weekdayName } from '@wagelight/core/time/format';
import { lastSevenDays } from '@wagelight/core/today/totals';
import type { Today } from '@wagelight/record/today/readToday';
import type { ReactElement } from 'react';
import { useLive } from '../../store/useLive';
import { BarChart } from '../../ui/BarChart';
import { Card } from '../../ui/Card';

export function SevenDays({ today }: { today: Today }): ReactElement {
  const days = useLive(now => lastSevenDays(today.work, now, today.day)).map(each => ({
    ...each,
    name: weekdayName(weekdayOf(each.day)),
  }));
  return (
    <Card label="Last seven days">
      <BarChart
        summary={days
          .map(({ name, seconds }) => `${name}: ${seconds > 0 ? speakDuration(seconds) : 'none'}`)
          .join('. ')}
        bars={days.map(({ day, name, seconds }) => ({
          key: day,
          value: seconds,
          valueLabel: formatDuration(seconds),
          label: name.slice(0, 3),
          isCurrent: day === today.day,
        }))}
      />
    </Card>
  );
}
