import { monthOf, type Month } from '@wagelight/core/time/calendar';
import { formatDuration, monthName, speakDuration } from '@wagelight/core/time/format';
import { EIGHTY_HOURS, selfEmployedSeconds } from '@wagelight/core/trial/hours';
import { hoursLeftWords, upToMinute } from '@wagelight/core/trial/words';
import type { Work } from '@wagelight/core/work/pricing';
import type { Stint } from '@wagelight/core/work/slices';
import type { ReactNode } from 'react';
import { useToday } from '../../../store/liveClock';
import { useLive } from '../../../store/useLive';
import { Bar } from '../../../ui/Bar';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';

/** Shown only to someone who works for themselves. */
export function HoursMeter({ work, month }: { work: Work<Stint>; month: Month }): ReactNode {
  const hasEnded = month < monthOf(useToday());
  const { seconds, standing } = useLive(now => {
    const worked = selfEmployedSeconds(work, month, now);
    return { seconds: upToMinute(worked), standing: hoursLeftWords(worked, hasEnded) };
  });
  const hasCustomer = work.clients.some(
    ({ kind, archived }) => kind === 'self-employed' && !archived,
  );
  if (!hasCustomer && seconds === 0) return null;

  const title = `Self-employed hours in ${monthName(month)}`;
  return (
    <Card
      accessible
      role="group"
      aria-label={`${title}: ${speakDuration(seconds)} of 80. ${standing}`}
    >
      <Text variant="label" ink="muted">
        {title}
      </Text>
      <Text variant="heading" figures>
        {seconds > 0 ? formatDuration(seconds) : '0h'} of 80h
      </Text>
      <Bar
        value={seconds}
        scale={Math.max(seconds, EIGHTY_HOURS)}
        mark={EIGHTY_HOURS}
        tone={seconds > EIGHTY_HOURS ? 'warning' : 'primary'}
      />
      <Text variant="small" ink="muted">
        {standing}
      </Text>
    </Card>
  );
}
