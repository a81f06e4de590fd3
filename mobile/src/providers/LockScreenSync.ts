import { lockScreenTimes } from '@wagelight/core/work/lockScreen';
import { sittingRate } from '@wagelight/core/work/sittingRate';
import { readClock } from '@wagelight/record/work/readClock';
import { useCallback } from 'react';
import { useRecord } from '../data/recordContext';
import { perHour } from '../features/clients/rateWords';
import { useServices } from '../services/context';
import { useFlag } from '../store/flags';
import { lockScreenDetailsFlag } from '../store/preferences';
import { useFollowRecord } from './useFollowRecord';

/** Keeps the Live Activity in step with the record. If it fails, the clock runs on. */
export function LockScreenSync(): null {
  const record = useRecord();
  const { lockScreen } = useServices();
  const [withDetails] = useFlag(lockScreenDetailsFlag);

  useFollowRecord(
    useCallback(async () => {
      const clock = await record.read(readClock, null);
      if (!clock?.running) return lockScreen.stop();
      const { client, taskName, running } = clock;
      const details = {
        title: client.name,
        subtitle: `${taskName} · ${perHour(sittingRate(client, running.sitting))}`,
      };
      return lockScreen.start({
        ...lockScreenTimes(running.sitting),
        details: withDetails ? details : null,
      });
    }, [record, lockScreen, withDetails]),
  );
  return null;
}
