import { thresholdIn, type PresetId, type ThresholdHistory } from '@wagelight/core/month/threshold';
import { addMonths, monthOf, type Month } from '@wagelight/core/time/calendar';
import { formatMonth } from '@wagelight/core/time/format';
import { leaveTrialAmount } from '@wagelight/record/trial/writeTrial';
import type { ReactNode } from 'react';
import { useRun } from '../../../data/useRun';
import { useToday } from '../../../store/liveClock';
import { ask } from '../../../store/questions';
import { showToast } from '../../../store/toasts';
import { Notice } from '../../../ui/Notice';

interface NineNoticeProps {
  ninth: Month;
  history: ThresholdHistory;
  /** Given away from the ledger, where the notice goes once the user watches the next amount. */
  onReadMore?: () => void;
}

export function NineNotice({ ninth, history, onReadMore }: NineNoticeProps): ReactNode {
  const run = useRun();
  const thisMonth = monthOf(useToday());
  const from = addMonths(ninth, 1);
  const watched = thresholdIn(history, from > thisMonth ? from : thisMonth)?.preset;
  const hasMovedOn = watched === 'sga' || watched === 'sga-blind';
  if (hasMovedOn && onReadMore) return null;

  const moveOn = async (): Promise<void> => {
    const preset = await ask<PresetId>({
      title: 'Watch the SGA amount?',
      message: `From ${formatMonth(from)}, your threshold becomes the amount for substantial gainful activity. It is higher if you are blind. Earlier months stay as they are.`,
      choices: [
        { answer: 'sga', label: 'Use the usual amount' },
        { answer: 'sga-blind', label: 'Use the amount for blindness' },
      ],
    });
    if (preset === null) return;
    await run(leaveTrialAmount, { from, preset });
    showToast({ tone: 'success', message: `Threshold changed from ${formatMonth(from)}.` });
  };

  return (
    <Notice
      tone="warning"
      title="Your trial may be over"
      message={`${formatMonth(ninth)} may be your ninth trial month. After it, earning over a different amount, called substantial gainful activity (SGA), can stop your benefit. Ask Social Security for its own count.`}
      actions={[
        ...(hasMovedOn ? [] : [{ label: 'Watch the SGA amount', onPress: moveOn }]),
        ...(onReadMore ? [{ label: 'What follows', onPress: onReadMore }] : []),
      ]}
    />
  );
}
