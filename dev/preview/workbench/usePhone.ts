import { SECOND, toInstant, type Instant } from '@wagelight/core/time/instant';
import { useCallback, useSyncExternalStore } from 'react';
import type { Remote } from '../remote';

export interface PhoneProps {
  phone: Remote;
}

export function usePhoneTime(phone: Remote): Instant {
  const subscribe = useCallback(
    (redraw: () => void) => {
      const timer = setInterval(redraw, SECOND);
      const unsubscribe = phone.state.subscribe(redraw);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [phone],
  );
  return useSyncExternalStore(subscribe, () => toInstant(phone.now()));
}
