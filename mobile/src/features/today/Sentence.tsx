import { speakSentence, todaySentence } from '@wagelight/core/today/sentence';
import { totalsIn } from '@wagelight/core/today/totals';
import { breakStart } from '@wagelight/core/work/sitting';
import type { Today } from '@wagelight/record/today/readToday';
import type { ReactElement } from 'react';
import { useLiveWords } from '../../store/useLive';
import { Strong, Text } from '../../ui/Text';
import { useFastEnd } from '../fast/useFastEnd';
import { useNextReminder } from '../measures/useNextReminder';

export function Sentence({
  today: { clock, work, week, hasSittings },
}: {
  today: Today;
}): ReactElement {
  const fastEnd = useFastEnd();
  const reminder = useNextReminder();
  const parts = useLiveWords(at =>
    todaySentence(
      {
        holding: hasSittings
          ? {
              clientName: clock?.client.name ?? 'past clients',
              seconds: totalsIn(work, at.now, week, clock?.client.id).seconds,
            }
          : null,
        clock: clock?.running
          ? { taskName: clock.taskName, isOnBreak: breakStart(clock.running.sitting) !== null }
          : null,
        fastEnd,
        reminder,
      },
      at,
    ),
  );

  return (
    <Text variant="lead" role="heading" aria-label={speakSentence(parts)}>
      {parts.map((part, index) =>
        typeof part === 'string' ? (
          part
        ) : (
          <Strong key={index} ink="primary">
            {part.stressed}
          </Strong>
        ),
      )}
    </Text>
  );
}
