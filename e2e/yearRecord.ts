import { addDays } from '@wagelight/core/time/calendar';
import { client, sitting } from './records';

const ELM = 'Elm Care';
const HARBOR = 'Harbor Legal';
const FIRST_SUNDAY = '2025-12-28';
const RAISE = '2026-08-09';

const shift = (name: string, day: string, end = '14:00') =>
  sitting(name, [`${day} 09:00`, `${day} ${end}`]);
const every = (days: number, length: number) =>
  Array.from({ length }, (_, index) => addDays(FIRST_SUNDAY, days * index));

/**
 * 2026. Ten hours a week for Elm Care, paid every two weeks, come to $30 a calendar day, and $40
 * after the raise. July has three paychecks. Harbor Legal adds $300 in March and $360 in June.
 */
export const YEAR = {
  clients: [
    {
      name: ELM,
      kind: 'employee',
      rates: [
        { from: FIRST_SUNDAY, hourly: '21' },
        { from: RAISE, hourly: '28' },
      ],
    },
    client(HARBOR, '30'),
  ],
  sittings: [
    ...every(7, 54).flatMap(sunday => [2, 4].map(days => shift(ELM, addDays(sunday, days)))),
    ...['2026-03-09', '2026-03-16'].map(day => shift(HARBOR, day)),
    ...['2026-06-08', '2026-06-15'].map(day => shift(HARBOR, day, '15:00')),
  ],
  paychecks: every(14, 26).map(periodStart => ({
    client: ELM,
    periodStart,
    periodEnd: addDays(periodStart, 13),
    payDate: addDays(periodStart, 19),
    ...(periodStart < RAISE ? { gross: '420', net: '380' } : { gross: '560', net: '505' }),
  })),
  threshold: { preset: 'trial-work' },
};
