import { lockScreenTimes } from '@wagelight/core/work/lockScreen';
import { sittingRate } from '@wagelight/core/work/sittingRate';
import type { Db } from '@wagelight/record/sql/database';
import { readClock } from '@wagelight/record/work/readClock';
import { useCallback, useEffect, useRef } from 'react';
import { useRecord } from '../data/recordContext';
import { perHour } from '../features/clients/rateWords';
import { useServices } from '../services/context';
import type { LockScreenDisplay } from '../services/lockScreen';
import { useFlag } from '../store/flags';
import { lockScreenDetailsFlag } from '../store/preferences';
import { useFollowRecord } from './useFollowRecord';

async function readDisplay(db: Db, withDetails: boolean): Promise<LockScreenDisplay | null> {
  const clock = await readClock(db, null);
  if (!clock?.running) return null;
  const { client, taskName, running } = clock;
  const details = {
    title: client.name,
    subtitle: `${taskName} · ${perHour(sittingRate(client, running.sitting))}`,
  };
  return { ...lockScreenTimes(running.sitting), details: withDetails ? details : null };
}

/** Keeps the Live Activity in step with the record. If it fails, the clock runs on. */
export function LockScreenSync(): null {
  const record = useRecord();
  const { lockScreen, device } = useServices();
  const [withDetails] = useFlag(lockScreenDetailsFlag);
  const shown = useRef<string>(null);

  // While the app is away, iOS or the user may end the display.
  useEffect(() => device.onPresenceChange(() => (shown.current = null)), [device]);

  useFollowRecord(
    useCallback(async () => {
      const display = await record.read(readDisplay, withDetails);
      const wanted = JSON.stringify(display);
      if (wanted === shown.current) return;
      shown.current = wanted;
      await (display ? lockScreen.start(display) : lockScreen.stop()).catch(
        () => (shown.current = null),
      );
    }, [record, lockScreen, withDetails]),
  );
  return null;
}
