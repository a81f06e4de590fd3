import { pruneSafetyCopies } from '@wagelight/record/snapshot/safetyCopies';
import { useCallback, useEffect } from 'react';
import { useRecord } from '../data/recordContext';
import { useServices } from '../services/context';
import { useCopyKeeper } from '../store/iCloudCopy';
import { useLiveClock } from '../store/liveClock';
import { useFollowRecord } from './useFollowRecord';

/** Keeps the iCloud copy in step with the record, and lets old safety copies go. */
export function ICloudCopySync(): null {
  const record = useRecord();
  const keeper = useCopyKeeper();
  const { device, safetyCopies } = useServices();

  useEffect(() => {
    void keeper.check();
    const subscriptions = [
      record.onChange(() => void keeper.noteChange()),
      useLiveClock.subscribe(() => void keeper.tick()),
      // No timer runs while the app is suspended.
      device.onPresenceChange(
        presence => void (presence === 'background' ? keeper.save() : keeper.check()),
      ),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [record, keeper, device]);

  useFollowRecord(
    useCallback(() => pruneSafetyCopies(safetyCopies, device.now()), [safetyCopies, device]),
  );
  return null;
}
