import { readSchedule } from '@wagelight/record/schedule/readSchedule';
import { useCallback } from 'react';
import { useRecord } from '../data/recordContext';
import { useServices } from '../services/context';
import { useFlag } from '../store/flags';
import { resetLiveClock } from '../store/liveClock';
import { useNotificationStatus } from '../store/notificationStatus';
import { lockScreenDetailsFlag, useHourStyle } from '../store/preferences';
import { useFollowRecord } from './useFollowRecord';

/** Hands the system the whole schedule ahead of time, since the app will be asleep. */
export function NotificationSync(): null {
  const record = useRecord();
  const { notifications, device } = useServices();
  const [withDetails] = useFlag(lockScreenDetailsFlag);
  const hourStyle = useHourStyle();
  const knownPermission = useNotificationStatus(status => status.permission);

  useFollowRecord(
    useCallback(async () => {
      try {
        const permission = await notifications.permission();
        if (permission !== knownPermission) useNotificationStatus.setState({ permission });
        if (permission !== 'allowed') return;
        await notifications.replacePending(
          await record.read(readSchedule, { ...resetLiveClock(device), hourStyle, withDetails }),
        );
        useNotificationStatus.setState({ hasFailed: false });
      } catch {
        useNotificationStatus.setState({ hasFailed: true });
      }
    }, [record, notifications, device, knownPermission, hourStyle, withDetails]),
  );
  return null;
}
