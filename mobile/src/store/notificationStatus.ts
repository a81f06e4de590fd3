import { create } from 'zustand';
import { useServices } from '../services/context';
import type { NotificationPermission } from '../services/notifications';

interface NotificationStatus {
  permission: NotificationPermission;
  /** The system would not take the latest schedule. */
  hasFailed: boolean;
}

export const useNotificationStatus = create<NotificationStatus>(() => ({
  permission: 'not-asked',
  hasFailed: false,
}));

/** Call it when the user sets an alert or reminder. The system asks only once. Never rejects. */
export function useAskToNotify(): () => Promise<void> {
  const { notifications } = useServices();
  return () =>
    notifications.requestPermission().then(
      permission => useNotificationStatus.setState({ permission }),
      () => useNotificationStatus.setState({ hasFailed: true }),
    );
}
