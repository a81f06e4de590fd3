import { missedDay, SILENT, type Measure } from '@wagelight/core/measures/measure';
import { actionOf } from '@wagelight/core/measures/rule';
import { formatDay } from '@wagelight/core/time/format';
import { readMeasures } from '@wagelight/record/measures/readMeasures';
import { startOver } from '@wagelight/record/measures/reminders';
import type { ReactNode } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useRun } from '../../data/useRun';
import { showToast } from '../../store/toasts';
import { useLiveWords } from '../../store/useLive';
import { Notice } from '../../ui/Notice';

function Offer({ measure }: { measure: Measure }): ReactNode {
  const run = useRun();
  const missed = useLiveWords(at => missedDay(measure, at));
  if (missed === null) return null;

  const { label } = actionOf(measure.rule);
  const bringBack = async (): Promise<void> => {
    await run(startOver, measure.rule.id);
    showToast({ tone: 'success', message: 'This reminder is back, in full.' });
  };
  return (
    <Notice
      tone="warning"
      title={label}
      message={`This was due ${formatDay(missed)} and is not marked done. Its reminders had stopped because you were doing it on your own.`}
      actions={[
        {
          label: 'Bring reminders back',
          spoken: `Bring reminders back: ${label}`,
          onPress: bringBack,
        },
      ]}
    />
  );
}

/** Offers back each faded reminder whose date was missed, or only one rule's. Otherwise it draws nothing. */
export function MissedReminders({ ruleId }: { ruleId?: string }): ReactNode {
  const { data: measures = [] } = useRecordQuery(readMeasures);
  return measures
    .filter(({ rule, level }) => level === SILENT && (ruleId === undefined || rule.id === ruleId))
    .map(measure => <Offer key={measure.rule.id} measure={measure} />);
}
