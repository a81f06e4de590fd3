import { afterHanding, firedIds } from '@wagelight/core/notifications/handed';
import { readSchedule } from '@wagelight/record/schedule/readSchedule';
import { useCallback, useEffect, useRef } from 'react';
import { z } from 'zod';
import { useRecord } from '../data/recordContext';
import { useServices } from '../services/context';
import { defineFlag, getFlag, setFlag, useFlag } from '../store/flags';
import { resetLiveClock } from '../store/liveClock';
import { useNotificationStatus } from '../store/notificationStatus';
import { lockScreenDetailsFlag, useHourStyle } from '../store/preferences';
import { useFollowRecord } from './useFollowRecord';

const handedFlag = defineFlag('alertsHanded', z.record(z.string(), z.number()), {});

/** Hands the system the whole schedule ahead of time, since the app will be asleep. */
export function NotificationSync(): null {
  const record = useRecord();
  const { notifications, device, flags } = useServices();
  const [withDetails] = useFlag(lockScreenDetailsFlag);
  const hourStyle = useHourStyle();
  const knownPermission = useNotificationStatus(status => status.permission);

  // Most changes, such as each letter of a note, leave the schedule as the system already has it.
  const handedOver = useRef<string>(null);
  useEffect(() => device.onPresenceChange(() => (handedOver.current = null)), [device]);

  useFollowRecord(
    useCallback(async () => {
      const before = handedOver.current;
      handedOver.current = null;
      try {
        const permission = await notifications.permission();
        if (permission !== knownPermission) useNotificationStatus.setState({ permission });
        if (permission !== 'allowed') {
          useNotificationStatus.setState({ hasFailed: false });
          return;
        }
        const at = resetLiveClock(device);
        const handed = getFlag(handedFlag);
        const fired = firedIds(handed, at.now);
        const planned = await record.read(readSchedule, { ...at, hourStyle, withDetails, fired });
        const schedule = JSON.stringify([at.zone, planned]);
        if (schedule !== before) await notifications.replacePending(planned);
        const nowHanded = afterHanding(handed, planned, at.now);
        // If this cannot be kept, the worst is an alert that comes twice.
        if (JSON.stringify(nowHanded) !== JSON.stringify(handed))
          await setFlag(flags, handedFlag, nowHanded).catch(() => undefined);
        handedOver.current = schedule;
        useNotificationStatus.setState({ hasFailed: false });
      } catch {
        useNotificationStatus.setState({ hasFailed: true });
      }
    }, [record, notifications, device, flags, knownPermission, hourStyle, withDetails]),
  );
  return null;
}
