import { needsCaution, USUAL_GOAL, type Fast } from '@wagelight/core/fasting/fast';
import { correctFast, endFast, startFast } from '@wagelight/record/fasting/fasts';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useRun } from '../../../data/useRun';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useServices } from '../../../services/context';
import { useFlag } from '../../../store/flags';
import { showToast } from '../../../store/toasts';
import { Button } from '../../../ui/Button';
import { cautionSeenFlag, confirmCaution } from './caution';
import { chooseGoal, useGoalChoice } from './goalChoice';
import { GoalPicker } from './GoalPicker';

/** One button starts and ends, so that its guard against a double tap covers the change. */
export function FastControls({
  active,
  lastGoal = USUAL_GOAL,
}: {
  active: Fast | null;
  lastGoal?: number;
}): ReactElement {
  const navigation = useAppNavigation();
  const { device } = useServices();
  const run = useRun();
  const [isCautionSeen, setCautionSeen] = useFlag(cautionSeenFlag);
  const goalHours = useGoalChoice() ?? lastGoal;

  const start = async (): Promise<void> => {
    if (!isCautionSeen || needsCaution(goalHours)) {
      if (!(await confirmCaution(`Start ${goalHours}-hour fast`))) return;
      // If this cannot be kept, the caution is simply shown again next time.
      await setCautionSeen(true).catch(() => undefined);
    }
    await run(startFast, goalHours);
    chooseGoal(null);
  };

  const end = async (fast: Fast): Promise<void> => {
    if (device.now() < fast.start) {
      navigation.navigate('EditFast', { fast, isLatest: true });
      return;
    }
    await run(endFast, fast.id);
    showToast({
      tone: 'success',
      message: 'Fast ended.',
      action: { label: 'Undo', onPress: () => run(correctFast, fast) },
    });
  };

  return (
    <>
      {!active && <GoalPicker goalHours={goalHours} />}
      <Button
        label={active ? 'End fast' : 'Start fast'}
        icon={active ? Square : Play}
        tone={active ? 'neutral' : 'info'}
        large
        onPress={() => (active ? end(active) : start())}
      />
    </>
  );
}
