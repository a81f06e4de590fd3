import { speakDuration } from '@wagelight/core/time/format';
import type { ChosenTimes } from '@wagelight/core/work/clock';
import { workedSeconds } from '@wagelight/core/work/sitting';
import { stopClock } from '@wagelight/record/work/clock';
import { useRun } from '../../data/useRun';
import { showToast } from '../../store/toasts';

/** Stops the clock now, or at chosen times, and says what was saved. */
export function useStop(): (chosen: ChosenTimes | null) => Promise<void> {
  const run = useRun();
  return async chosen => {
    const stopped = await run(stopClock, chosen);
    if (!stopped) return;
    const seconds = workedSeconds(stopped, stopped.start);
    showToast({
      tone: 'success',
      message: `Stopped. ${seconds < 60 ? 'Under a minute' : speakDuration(seconds)} saved.`,
    });
  };
}
