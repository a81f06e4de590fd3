import { isOverlong, LONG_HOURS, nextQuestionAt } from '@wagelight/core/editing/stillWorking';
import { linkTo } from '@wagelight/core/notifications/links';
import { HOUR } from '@wagelight/core/time/instant';
import type { AlertSource } from '../schedule/source';
import { readRunningSitting } from '../work/readSitting';

/** The next question, and one more in case the user sleeps through it. */
export const readStillWorkingAlerts: AlertSource = async (db, { now }) => {
  const sitting = await readRunningSitting(db);
  if (!sitting) return [];
  const next = nextQuestionAt(sitting, now);
  const words = isOverlong(sitting, next)
    ? {
        title: 'Still working?',
        body: `Your clock has run for over ${LONG_HOURS} hours. If you forgot to stop it, tap to say when you finished.`,
      }
    : { title: 'Still on a break?', body: 'If you have finished work, tap to stop the clock.' };
  const link = linkTo({ tab: 'Timer' });
  return [
    { id: 'still-working', at: next, ...words, link },
    { id: 'still-working-again', at: next + LONG_HOURS * HOUR, ...words, link },
  ];
};
