import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import type { NotificationPermission, Notifications } from '../services/notifications';
import { linkInbox } from './inbox';
import { pendingKeeper } from './pendingNotifications';
import { takeTurns } from './turns';

function permissionOf({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'not-asked';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'allowed';
}

export function connectNotifications(): Notifications {
  const inTurn = takeTurns();
  const replacePending = pendingKeeper();
  const taps = linkInbox();
  const hear = ({ type, detail }: Event): void => {
    const link = detail.notification?.data?.link;
    if (type === EventType.PRESS && typeof link === 'string') taps.deliver(link);
  };
  notifee.onForegroundEvent(hear);
  // A tap is reported here when the app has not yet come forward, as while the phone unlocks.
  notifee.onBackgroundEvent(event => Promise.resolve(event).then(hear));

  return {
    permission: async () => permissionOf(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      permissionOf(await notifee.requestPermission({ badge: false, carPlay: false })),
    replacePending: planned => inTurn(() => replacePending(planned)),
    clear: () => inTurn(() => notifee.cancelAllNotifications()),
    onTap: taps.listen,
  };
}
