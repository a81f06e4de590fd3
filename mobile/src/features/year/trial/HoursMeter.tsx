import type { Month } from '@wagelight/core/time/calendar';
import { formatDuration, monthName, speakDuration } from '@wagelight/core/time/format';
import { EIGHTY_HOURS, trialMonth, type TrialSource } from '@wagelight/core/trial/month';
import { hoursLeftWords, upToMinute } from '@wagelight/core/trial/words';
import type { ReactNode } from 'react';
import { useLive } from '../../../store/useLive';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { Bar } from '../Bar';

/** Shown only to someone who works for themselves. */
export function HoursMeter({ source, month }: { source: TrialSource; month: Month }): ReactNode {
  const { seconds, standing } = useLive(now => {
    const worked = trialMonth(source, month, now).selfEmployedSeconds;
    return { seconds: upToMinute(worked), standing: hoursLeftWords(worked) };
  });
  const hasCustomer = source.work.clients.some(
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
      <Bar value={seconds} scale={Math.max(seconds, EIGHTY_HOURS)} limit={EIGHTY_HOURS} />
      <Text variant="small" ink="muted">
        {standing}
      </Text>
    </Card>
  );
}
