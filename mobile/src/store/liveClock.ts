import type { Day } from '@wagelight/core/time/calendar';
import type { HourStyle } from '@wagelight/core/time/format';
import { toInstant, type Moment, type Zone } from '@wagelight/core/time/instant';
import { todayAt } from '@wagelight/core/time/zone';
import { create } from 'zustand';
import type { Device } from '../services/device';

interface LiveClock extends Moment {
  localeHourStyle: HourStyle;
}

/** The phone's time. It is set before the first screen is drawn. */
export const useLiveClock = create<LiveClock>(() => ({
  now: 0,
  zone: 'UTC',
  localeHourStyle: '12-hour',
}));

export function tickLiveClock(device: Device): void {
  useLiveClock.setState({ now: toInstant(device.now()) });
}

/** Also asks for the zone and locale, which is too slow to do on each tick. */
export function resetLiveClock(device: Device): Moment {
  const moment = { now: toInstant(device.now()), zone: device.zone() };
  useLiveClock.setState({ ...moment, localeHourStyle: device.hourStyle() });
  return moment;
}

export function useToday(): Day {
  return useLiveClock(todayAt);
}

export function useZone(): Zone {
  return useLiveClock(clock => clock.zone);
}
