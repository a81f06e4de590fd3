import { isQuestionDue } from '@wagelight/core/editing/stillWorking';
import type { Sitting } from '@wagelight/core/work/sitting';
import { z } from 'zod';
import { defineFlag, useFlag } from '../../store/flags';
import { useLiveClock } from '../../store/liveClock';

const answeredAtFlag = defineFlag('stillWorkingAnsweredAt', z.number(), 0);

/** Whether "Still working?" awaits an answer, and how to say yes. */
export function useStillWorking(running: Sitting | null | undefined): {
  isDue: boolean;
  sayYes: () => Promise<void>;
} {
  const [answeredAt, setAnsweredAt] = useFlag(answeredAtFlag);
  return {
    isDue: useLiveClock(({ now }) => (running ? isQuestionDue(running, answeredAt, now) : false)),
    sayYes: () => setAnsweredAt(useLiveClock.getState().now),
  };
}
