import type { PresetId, ThresholdHistory } from '@wagelight/core/month/threshold';
import { addMonths, monthOf, type Month } from '@wagelight/core/time/calendar';
import { formatMonth } from '@wagelight/core/time/format';
import { watchesSgaAfter } from '@wagelight/core/trial/glance';
import { leaveTrialAmount } from '@wagelight/record/trial/writeTrial';
import type { ComponentProps, ReactElement } from 'react';
import { useRun } from '../../../data/useRun';
import { useToday } from '../../../store/liveClock';
import { ask } from '../../../store/questions';
import { showToast } from '../../../store/toasts';
import { Notice } from '../../../ui/Notice';

export function NineNotice({
  ninth,
  actions,
}: { ninth: Month } & Pick<ComponentProps<typeof Notice>, 'actions'>): ReactElement {
  return (
    <Notice
      tone="warning"
      title="Your trial may be over"
      message={`${formatMonth(ninth)} may be your ninth trial month. After it, earning over a different amount, called substantial gainful activity (SGA), can stop your benefit. Ask Social Security for its own count.`}
      actions={actions}
    />
  );
}

export function NineNoticeWithOffer({
  ninth,
  history,
}: {
  ninth: Month;
  history: ThresholdHistory;
}): ReactElement {
  const run = useRun();
  const isWatching = watchesSgaAfter(history, ninth, monthOf(useToday()));
  const from = addMonths(ninth, 1);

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

  const offer = { label: 'Watch the SGA amount', onPress: moveOn };
  return <NineNotice ninth={ninth} actions={isWatching ? [] : [offer]} />;
}
