import { formatCents, formatShortAmount } from '@wagelight/core/money/format';
import { progressOf, type Progress, type Watch } from '@wagelight/core/month/figures';
import { payStanding, type PayStanding } from '@wagelight/core/paychecks/warning';
import { formatDuration, speakDuration } from '@wagelight/core/time/format';
import { hoursWarning } from '@wagelight/core/trial/words';
import type { Client } from '@wagelight/core/work/client';
import { readWatchAndClient } from '@wagelight/record/month/readMonth';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement, ReactNode } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useLive, useLiveWords } from '../../store/useLive';
import { StatTile } from '../../ui/StatTile';
import { toneOf } from './ThresholdBar';
import { useTimeLeft } from './useTimeLeft';
import { useWatchedMonth } from './useWatchedMonth';

interface ToGoProps {
  watch: Watch;
  client: Client;
  progress: Progress;
  pay: PayStanding | null;
}

function ToGoTile({ watch, client, progress, pay }: ToGoProps): ReactElement {
  const { seconds, hourly, isOverIfStopped } = useTimeLeft(watch, client);
  const hours = useLive(now => hoursWarning(watch, now)?.title);
  const value = formatCents((pay ?? progress).gap);
  const hint = (duration: typeof formatDuration): string => {
    if (isOverIfStopped) return 'Over once rounded';
    if (hours) return hours;
    if (pay) return pay.way;
    if (seconds === null) return `to ${formatShortAmount(watch.threshold.amount)}`;
    return `${duration(seconds)} at ${formatShortAmount(hourly)}`;
  };
  return (
    <StatTile
      label="To go"
      icon={Gauge}
      tone={isOverIfStopped || hours ? 'warning' : toneOf({ progress, pay })}
      value={value}
      hint={hint(formatDuration)}
      spoken={`${value}, ${hint(speakDuration)}, ${watch.threshold.label}`}
    />
  );
}

function WatchTile({ watch, client }: Pick<ToGoProps, 'watch' | 'client'>): ReactElement {
  const progress = useLiveWords(at => progressOf(watch, at));
  const pay = useLive(now => payStanding(watch, now));
  const { state } = progress.standing;
  const amount = formatShortAmount(watch.threshold.amount);
  const warn = (label: string, value: string, hint: string): ReactElement => (
    <StatTile icon={Gauge} tone="warning" label={label} value={value} hint={hint} />
  );

  if (state === 'over') return warn('Over by', formatCents(progress.gap), `above ${amount}`);
  if (pay?.state === 'over') return warn('Over by', formatCents(pay.gap), pay.way);
  if (state === 'reached') return warn('Reached', amount, 'exactly, not over');
  return <ToGoTile watch={watch} client={client} progress={progress} pay={pay} />;
}

export function ThresholdTile({ otherwise }: { otherwise: ReactNode }): ReactNode {
  const query = useRecordQuery(readWatchAndClient, useWatchedMonth());
  return query.isSuccess && query.data ? <WatchTile {...query.data} /> : otherwise;
}
