import { useQueryClient } from '@tanstack/react-query';
import { MINUTE, SECOND } from '@wagelight/core/time/instant';
import { todayAt } from '@wagelight/core/time/zone';
import { useEffect } from 'react';
import { useServices } from '../services/context';
import { resetLiveClock, tickLiveClock, useLiveClock } from '../store/liveClock';

/** Moves the live clock each second, and reads the record again at midnight, on foreground and in a new zone. */
export function Ticker(): null {
  const { device } = useServices();
  const queries = useQueryClient();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const tick = (): void => {
      const isNewMinute =
        Math.floor(device.now() / MINUTE) !== Math.floor(useLiveClock.getState().now / MINUTE);
      if (isNewMinute) resetLiveClock(device);
      else tickLiveClock(device);
      timer = setTimeout(tick, SECOND - (device.now() % SECOND));
    };
    tick();
    return () => clearTimeout(timer);
  }, [device]);

  useEffect(
    () =>
      useLiveClock.subscribe((clock, before) => {
        if (clock.zone !== before.zone || todayAt(clock) !== todayAt(before))
          void queries.invalidateQueries();
      }),
    [queries],
  );

  useEffect(
    () =>
      device.onPresenceChange(presence => {
        if (presence !== 'foreground') return;
        resetLiveClock(device);
        void queries.invalidateQueries();
      }),
    [device, queries],
  );

  return null;
}
