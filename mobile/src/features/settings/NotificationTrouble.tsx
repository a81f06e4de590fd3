import { monthOf } from '@wagelight/core/time/calendar';
import { isAnyAlertOn } from '@wagelight/record/schedule/isAnyAlertOn';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useServices } from '../../services/context';
import { useToday } from '../../store/liveClock';
import { useAskToNotify, useNotificationStatus } from '../../store/notificationStatus';
import { Notice } from '../../ui/Notice';

/**
 * Says why alerts cannot arrive. Pass `isAlertOn` beside an alert's own switch: one restored
 * from another phone is on although this phone has never been asked.
 */
export function NotificationTrouble({ isAlertOn = false }: { isAlertOn?: boolean }): ReactNode {
  const { device } = useServices();
  const { permission, hasFailed } = useNotificationStatus();
  const askToNotify = useAskToNotify();
  const look = { tone: 'warning', icon: BellOff } as const;

  if (permission === 'denied' || (permission === 'not-asked' && isAlertOn && !hasFailed)) {
    const remedy =
      permission === 'denied'
        ? { label: 'Open iPhone Settings', onPress: () => device.openSystemSettings() }
        : { label: 'Allow notifications', onPress: askToNotify };
    return (
      <Notice
        {...look}
        title="Notifications are off"
        message="Alerts and reminders cannot reach you until you allow them."
        actions={[remedy]}
      />
    );
  }
  return (
    hasFailed && (
      <Notice
        {...look}
        title="Alerts could not be set"
        message="Your iPhone did not accept them. Wagelight tries again each time you open it."
      />
    )
  );
}

/** The same, for whichever alerts the record has on. */
export function AnyAlertTrouble(): ReactNode {
  const { data: isAlertOn } = useRecordQuery(isAnyAlertOn, monthOf(useToday()));
  return <NotificationTrouble isAlertOn={isAlertOn} />;
}
