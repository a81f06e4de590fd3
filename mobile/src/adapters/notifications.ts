import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import type { PlannedNotification } from '@wagelight/core/notifications/planned';
import { SECOND } from '@wagelight/core/time/instant';
import type { NotificationPermission, Notifications } from '../services/notifications';
import { linkInbox } from './inbox';
import { takeTurns } from './turns';

/** iOS silently drops pending requests past this many. */
const PENDING_LIMIT = 64;

/** The library refuses a time that has passed, so one falling due during a rebuild is moved on. */
const MARGIN = 3 * SECOND;

function permissionOf({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'not-asked';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'allowed';
}

async function replacePending(planned: readonly PlannedNotification[]): Promise<void> {
  const soonest = planned
    .filter(({ at }) => at > Date.now() - MARGIN)
    .sort((a, b) => a.at - b.at)
    .slice(0, PENDING_LIMIT);
  await notifee.cancelTriggerNotifications();
  for (const { id, at, title, body, link } of soonest) {
    await notifee.createTriggerNotification(
      { id, title, body, data: { link }, ios: { sound: 'default' } },
      { type: TriggerType.TIMESTAMP, timestamp: Math.max(at, Date.now() + MARGIN) },
    );
  }
}

export function connectNotifications(): Notifications {
  const inTurn = takeTurns();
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
