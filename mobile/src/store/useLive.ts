import { replaceEqualDeep } from '@tanstack/react-query';
import type { Occasion } from '@wagelight/core/time/entered';
import type { Instant } from '@wagelight/core/time/instant';
import { createContext, use, useRef, useSyncExternalStore } from 'react';
import { useLiveClock, useZone } from './liveClock';
import { useHourStyle } from './preferences';

/** False inside a tab that is not the one on view. */
export const IsOnViewContext = createContext(true);

const ignoreTicks = () => (): void => undefined;

/**
 * A figure that depends on the time. It is worked out each second, but the component is redrawn
 * only when it differs, and its unchanged parts keep their identity. Return plain data.
 */
export function useLive<Figure>(compute: (now: Instant) => Figure): Figure {
  const isOnView = use(IsOnViewContext);
  const last = useRef<{ compute: unknown; now: Instant; figure: Figure }>(null);

  return useSyncExternalStore(isOnView ? useLiveClock.subscribe : ignoreTicks, () => {
    const { now } = useLiveClock.getState();
    if (last.current?.compute !== compute || last.current.now !== now) {
      last.current = { compute, now, figure: replaceEqualDeep(last.current?.figure, compute(now)) };
    }
    return last.current.figure;
  });
}

/** The same, for words that also depend on the phone's zone and style of time. */
export function useLiveWords<Words>(compute: (at: Occasion) => Words): Words {
  const zone = useZone();
  const hourStyle = useHourStyle();
  return useLive(now => compute({ now, zone, hourStyle }));
}
