import { useEffect, useRef } from 'react';
import { useRecord } from '../data/recordContext';
import { useServices } from '../services/context';
import { useToday, useZone } from '../store/liveClock';

/**
 * Runs `follow` at launch, after each change, on foreground, at midnight, in a new zone, and
 * whenever it is itself a new function. Runs take turns, and a failure waits for the next one.
 */
export function useFollowRecord(follow: () => Promise<void>): void {
  const record = useRecord();
  const { device } = useServices();
  const today = useToday();
  const zone = useZone();
  const lastRun = useRef(Promise.resolve());

  useEffect(() => {
    let isQueued = false;
    const request = (): void => {
      if (isQueued) return;
      isQueued = true;
      lastRun.current = lastRun.current
        .then(() => {
          isQueued = false;
          return follow();
        })
        .catch(() => undefined);
    };

    request();
    const subscriptions = [
      record.onChange(request),
      device.onPresenceChange(presence => {
        if (presence === 'foreground') request();
      }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [record, device, follow, today, zone]);
}
