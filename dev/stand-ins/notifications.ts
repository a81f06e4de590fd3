import type { Notifications } from '@wagelight/mobile/src/services/notifications';
import { nativeCall, nativeChange } from './phone/calls';
import { now } from './phone/clock';
import { createSignal } from './phone/signal';
import { phoneState } from './phone/state';

/** iOS drops the rest without a word. */
const MOST_PENDING = 64;

const taps = createSignal<string>({ waits: true });

export function deliverDue(): void {
  const { pending, delivered, notificationPermission } = phoneState.getState();
  const due = pending.filter(({ at }) => at <= now());
  if (due.length === 0) return;
  const shown = notificationPermission === 'allowed' ? due : [];
  phoneState.setState({
    pending: pending.slice(due.length),
    delivered: [...delivered.filter(old => !shown.some(({ id }) => id === old.id)), ...shown],
  });
}

export function tapNotification(id: string): void {
  const { delivered } = phoneState.getState();
  const tapped = delivered.find(notification => notification.id === id);
  if (!tapped) throw new Error(`No notification "${id}" has been delivered`);
  phoneState.setState({ delivered: delivered.filter(other => other !== tapped) });
  taps.send(tapped.link);
}

const permission: Notifications['permission'] = () =>
  nativeCall('notifications', () => phoneState.getState().notificationPermission);

export const notifications: Notifications = {
  permission,
  async requestPermission() {
    await nativeChange('notifications', ({ notificationPermission, allowsNotifications }) =>
      notificationPermission === 'not-asked'
        ? { notificationPermission: allowsNotifications ? 'allowed' : 'denied' }
        : {},
    );
    return permission();
  },
  replacePending: planned =>
    nativeChange('notifications', () => {
      const future = planned.filter(({ at }) => at > now());
      const lastOfEachId = new Map(future.map(notification => [notification.id, notification]));
      const soonestFirst = [...lastOfEachId.values()].sort((a, b) => a.at - b.at);
      return { pending: soonestFirst.slice(0, MOST_PENDING) };
    }),
  clear: () => nativeChange('notifications', () => ({ pending: [], delivered: [] })),
  onTap: taps.listen,
};
