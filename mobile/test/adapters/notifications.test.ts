import { native, pendingNotifications, watch } from '../native/phone';
import { EventType } from '@notifee/react-native';
import { DeviceEventEmitter } from 'react-native';
import { connectNotifications } from '../../src/adapters/notifications';

const NOW = Date.UTC(2027, 0, 12, 14);
const LINK = 'wagelight://timer';

const notifications = connectNotifications();
const inSeconds = (seconds, id = `in-${seconds}`) => ({
  id,
  at: NOW + seconds * 1000,
  title: 'Title',
  body: 'Body',
  link: LINK,
});
const pendingIds = () => [...pendingNotifications.keys()];

beforeEach(() => {
  watch(Date, 'now').mockReturnValue(NOW);
});

test.each([
  [-1, 'not-asked'],
  [0, 'denied'],
  [1, 'allowed'],
  [2, 'allowed'],
])('authorization status %i is %s', async (authorizationStatus, permission) => {
  for (const call of ['getNotificationSettings', 'requestPermission']) {
    watch(native.NotifeeApiModule, call).mockResolvedValue({ authorizationStatus });
  }
  expect(await notifications.permission()).toBe(permission);
  expect(await notifications.requestPermission()).toBe(permission);
});

test('a notification is scheduled with its time, a sound and its link', async () => {
  await notifications.replacePending([inSeconds(60, 'alert')]);
  expect(pendingNotifications.get('alert')).toMatchObject({
    title: 'Title',
    body: 'Body',
    timestamp: NOW + 60_000,
    data: { link: LINK },
    ios: { sound: 'default' },
  });
});

test('of two schedules sent together the later stands, and delivered ones stay', async () => {
  const cancelAll = watch(native.NotifeeApiModule, 'cancelAllNotifications');
  await Promise.all([
    notifications.replacePending([inSeconds(60), inSeconds(70), inSeconds(80)]),
    notifications.replacePending([inSeconds(90)]),
  ]);
  expect(pendingIds()).toEqual(['in-90']);
  expect(cancelAll).not.toHaveBeenCalled();
});

test('clearing also removes a schedule that is still being written', async () => {
  await Promise.all([notifications.replacePending([inSeconds(60)]), notifications.clear()]);
  expect(pendingIds()).toEqual([]);
});

test('one due this instant is still sent, and one long past is not', async () => {
  await notifications.replacePending([inSeconds(-60), inSeconds(0), inSeconds(60)]);
  expect(pendingIds()).toEqual(['in-0', 'in-60']);
  expect(pendingNotifications.get('in-0').timestamp).toBe(NOW + 3000);
});

describe('a later schedule', () => {
  const FIRST = [inSeconds(60, 'alert'), inSeconds(70), inSeconds(80)];
  let create;
  const sentIds = () => create.mock.calls.map(([{ id }]) => id);

  beforeEach(async () => {
    await notifications.replacePending(FIRST);
    create = watch(native.NotifeeApiModule, 'createTriggerNotification');
  });

  test('sends only what has changed, or what iOS no longer holds', async () => {
    await notifications.replacePending(FIRST);
    expect(sentIds()).toEqual([]);
    pendingNotifications.delete('in-80');
    await notifications.replacePending([inSeconds(65, 'alert'), inSeconds(70), inSeconds(80)]);
    expect(sentIds()).toEqual(['alert', 'in-80']);
  });

  test('is sent whole in a new zone', async () => {
    watch(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({
      timeZone: 'Pacific/Auckland',
    });
    await notifications.replacePending(FIRST);
    expect(sentIds()).toEqual(['alert', 'in-70', 'in-80']);
  });

  test('that is cut short loses nothing that is still wanted', async () => {
    create.mockRejectedValue(new Error('Killed'));
    const reworded = FIRST.map(each => ({ ...each, body: 'Shorter' }));
    await expect(notifications.replacePending(reworded)).rejects.toThrow('Killed');
    expect(pendingIds()).toEqual(['alert', 'in-70', 'in-80']);
  });

  test('does not take back the one that iOS is about to show', async () => {
    Date.now.mockReturnValue(NOW + 60_000);
    await notifications.replacePending([]);
    expect(pendingIds()).toEqual(['alert']);
  });
});

test.each(['app.notifee.notification-event', 'app.notifee.notification-event-background'])(
  'a tap reported as %s before the app listens is heard once',
  async eventName => {
    const report = async type =>
      DeviceEventEmitter.emit(eventName, {
        type,
        detail: { notification: { data: { link: LINK } } },
      });
    const heard = jest.fn();
    await report(EventType.PRESS);
    notifications.onTap(heard)();
    const stop = notifications.onTap(heard);
    await report(EventType.DELIVERED);
    stop();
    expect(heard.mock.calls).toEqual([[LINK]]);
  },
);
