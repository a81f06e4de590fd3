import { activeFast, goalTime } from '@wagelight/core/fasting/fast';
import { linkTo } from '@wagelight/core/notifications/links';
import type { AlertSource } from '../schedule/source';
import { isGoalAlertOn, readLatestFast } from './readFasts';

export const readFastAlerts: AlertSource = async (db, { now }) => {
  const fast = (await isGoalAlertOn(db)) && activeFast(await readLatestFast(db), now);
  if (!fast) return [];
  return [
    {
      id: 'fast-goal',
      at: goalTime(fast),
      title: 'Your fast is complete',
      body: 'It has reached the goal you set.',
      link: linkTo({ tab: 'Fast' }),
    },
  ];
};
