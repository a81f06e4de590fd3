import { skippableTurn, type Measure } from '@wagelight/core/measures/measure';
import { formatDay } from '@wagelight/core/time/format';
import { cancelSkip, skipReminder } from '@wagelight/record/measures/reminders';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useRun } from '../../data/useRun';
import { showToast } from '../../store/toasts';
import { useLiveWords } from '../../store/useLive';
import { Notice } from '../../ui/Notice';

/** Draws nothing unless the action was done shortly before its next reminder. */
export function SkipOffer({ measure }: { measure: Measure }): ReactNode {
  const run = useRun();
  const turn = useLiveWords(at => skippableTurn(measure, at));
  if (!turn) return null;

  const { id, title } = measure.rule;
  const date = formatDay(turn.day);
  const label = `Skip the ${date} reminder`;
  const skip = async (): Promise<void> => {
    await run(skipReminder, id);
    showToast({
      tone: 'success',
      message: `The ${date} reminder will not be sent.`,
      action: { label: 'Undo', onPress: () => run(cancelSkip, id) },
    });
  };
  return (
    <Notice
      icon={BellOff}
      title={`All done for ${date}?`}
      message="Skip that reminder, and being early next time also counts as on your own."
      actions={[{ label, spoken: `${label}: ${title}`, onPress: skip }]}
    />
  );
}
