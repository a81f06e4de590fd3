import { formatCents, formatShortAmount } from '@wagelight/core/money/format';
import { progressOf, type Progress, type Watch } from '@wagelight/core/month/figures';
import { monthOf } from '@wagelight/core/time/calendar';
import { formatDuration, speakDuration } from '@wagelight/core/time/format';
import type { Client } from '@wagelight/core/work/client';
import { readWatchAndClient } from '@wagelight/record/month/readMonth';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement, ReactNode } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useToday } from '../../store/liveClock';
import { useLiveWords } from '../../store/useLive';
import { StatTile } from '../../ui/StatTile';
import { toneOf } from './ThresholdBar';
import { useTimeLeft } from './useTimeLeft';

interface ToGoProps {
  watch: Watch;
  client: Client;
  progress: Progress;
}

function ToGoTile({ watch, client, progress }: ToGoProps): ReactElement {
  const { seconds, hourly, isOverIfStopped } = useTimeLeft(watch, client);
  const value = formatCents(progress.gap);
  const hint = (duration: typeof formatDuration): string => {
    if (isOverIfStopped) return 'Over once rounded';
    if (seconds === null) return `to ${formatShortAmount(watch.threshold.amount)}`;
    return `${duration(seconds)} at ${formatShortAmount(hourly)}`;
  };
  return (
    <StatTile
      label="To go"
      icon={Gauge}
      tone={isOverIfStopped || toneOf(progress) === 'warning' ? 'warning' : undefined}
      value={value}
      hint={hint(formatDuration)}
      spoken={`${value}, ${hint(speakDuration)}, ${watch.threshold.label}`}
    />
  );
}

function WatchTile({ watch, client }: Omit<ToGoProps, 'progress'>): ReactElement {
  const progress = useLiveWords(at => progressOf(watch, at));
  const amount = formatShortAmount(watch.threshold.amount);
  const look = { icon: Gauge, tone: 'warning' } as const;
  switch (progress.standing.state) {
    case 'over':
      return (
        <StatTile
          {...look}
          label="Over by"
          value={formatCents(progress.gap)}
          hint={`above ${amount}`}
        />
      );
    case 'reached':
      return <StatTile {...look} label="Reached" value={amount} hint="exactly, not over" />;
    default:
      return <ToGoTile watch={watch} client={client} progress={progress} />;
  }
}

export function ThresholdTile({ otherwise }: { otherwise: ReactNode }): ReactNode {
  const query = useRecordQuery(readWatchAndClient, monthOf(useToday()));
  return query.isSuccess && query.data ? <WatchTile {...query.data} /> : otherwise;
}
