import type { HourStyle } from '@wagelight/core/time/format';
import { z } from 'zod';
import { defineFlag, getFlag, useFlag } from './flags';
import { useLiveClock } from './liveClock';

export const appearanceFlag = defineFlag(
  'appearance',
  z.enum(['system', 'light', 'dark']),
  'system',
);

/** Null follows the phone's locale. */
export const hourStyleFlag = defineFlag(
  'hourStyle',
  z.enum(['12-hour', '24-hour']).nullable(),
  null,
);

/** Whether the Lock Screen and alerts may name clients, tasks, amounts and programs. */
export const lockScreenDetailsFlag = defineFlag('lockScreenDetails', z.boolean(), false);

export function getHourStyle(): HourStyle {
  return getFlag(hourStyleFlag) ?? useLiveClock.getState().localeHourStyle;
}

export function useHourStyle(): HourStyle {
  const [chosen] = useFlag(hourStyleFlag);
  const ofLocale = useLiveClock(clock => clock.localeHourStyle);
  return chosen ?? ofLocale;
}
