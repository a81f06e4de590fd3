import type { Occasion } from '@wagelight/core/time/entered';
import { MINUTE } from '@wagelight/core/time/instant';
import { useMemo, useState } from 'react';
import { useLiveClock, useZone } from '../../store/liveClock';
import { useHourStyle } from '../../store/preferences';

/** The present, renewed once a minute, for what is too long to work out each second. */
export function useEachMinute(): Occasion {
  const [opened] = useState(() => useLiveClock.getState().now);
  const now = useLiveClock(clock => opened + Math.floor((clock.now - opened) / MINUTE) * MINUTE);
  const zone = useZone();
  const hourStyle = useHourStyle();
  return useMemo(() => ({ now, zone, hourStyle }), [now, zone, hourStyle]);
}
