import { formatCents } from '@wagelight/core/money/format';
import { formatElapsed, speakDuration } from '@wagelight/core/time/format';
import { formatStamp } from '@wagelight/core/time/relative';
import { runningTotals } from '@wagelight/core/today/totals';
import { breakStart, workedSeconds } from '@wagelight/core/work/sitting';
import type { Clock } from '@wagelight/record/work/readClock';
import type { TypeVariant } from '@wagelight/theme/type';
import type { ReactElement } from 'react';
import { useLive, useLiveWords } from '../../store/useLive';
import { Badge } from '../../ui/Badge';
import { Text } from '../../ui/Text';

type Running = Pick<Clock, 'running'>;

/** Its spoken label changes once a minute, so VoiceOver does not read out each second. */
export function Elapsed({ running, variant }: Running & { variant: TypeVariant }): ReactElement {
  const seconds = useLive(now => (running ? workedSeconds(running.sitting, now) : 0));
  return (
    <Text
      role="timer"
      aria-label={`Time worked: ${speakDuration(seconds)}`}
      variant={variant}
      ink={running ? 'neutral' : 'muted'}
      figures
    >
      {formatElapsed(seconds)}
    </Text>
  );
}

export function Earned({ running, variant }: Running & { variant: TypeVariant }): ReactElement {
  const cents = useLive(now => (running ? runningTotals(running.work, now).cents : 0));
  return (
    <Text
      testID="earned"
      role="group"
      aria-label={`Earned in this sitting: ${formatCents(cents)}`}
      variant={variant}
      weight="bold"
      ink={running ? 'primary' : 'muted'}
      figures
    >
      {formatCents(cents)}
    </Text>
  );
}

export function ClockBadge({ running }: Running): ReactElement {
  const onBreakSince = running && breakStart(running.sitting);
  const since = useLiveWords(
    at => running && formatStamp(onBreakSince ?? running.sitting.start, running.sitting.zone, at),
  );
  if (since === null) return <Badge label="Ready" tone="neutral" />;
  return onBreakSince === null ? (
    <Badge label={`Running since ${since}`} live />
  ) : (
    <Badge label={`On a break since ${since}`} tone="warning" />
  );
}
