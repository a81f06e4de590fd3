import { native, watch } from '../native/phone';
import { isKnownZone } from '@wagelight/core/time/zone';
import { Appearance, AppState, Linking } from 'react-native';
import { connectDevice } from '../../src/adapters/device';
import { haptics } from '../../src/adapters/haptics';

const { DateTimeFormat } = Intl;

/** Sets the phone's locale and zone as Intl sees them. `Date` is left behind, as on Hermes. */
function setPhone({ locale = 'en-US', zone = 'UTC', reportedAs = zone }) {
  watch(Intl, 'DateTimeFormat').mockImplementation((asked = locale, options = {}) => {
    const format = new DateTimeFormat(asked, { timeZone: zone, ...options });
    if (!options.timeZone) format.resolvedOptions = () => ({ timeZone: reportedAs });
    return format;
  });
}

describe('zone', () => {
  test('follows the phone without a relaunch', () => {
    const device = connectDevice();
    for (const zone of ['America/New_York', 'Asia/Tokyo']) {
      setPhone({ zone });
      expect(device.zone()).toBe(zone);
    }
  });

  test.each([
    ['Asia/Kolkata', 'Asia/Unlisted', '2027-01-12T14:00:31Z', 'UTC+5:30'],
    ['America/St_Johns', 'America/Unlisted', '2027-01-01T01:00:00Z', 'UTC-3:30'],
    ['America/New_York', null, '2027-07-12T04:10:00Z', 'UTC-4'],
    ['Europe/London', '', '2027-01-12T00:00:00Z', 'UTC'],
  ])('%s reported as %p at %s is %s', (zone, reportedAs, now, expected) => {
    setPhone({ zone, reportedAs });
    watch(Date, 'now').mockReturnValue(Date.parse(now));
    expect(connectDevice().zone()).toBe(expected);
    expect(isKnownZone(expected)).toBe(true);
  });
});

test.each([
  ['en-US', '12-hour'],
  ['en-GB', '24-hour'],
  ['de-DE', '24-hour'],
])('%s uses %s time', (locale, style) => {
  setPhone({ locale });
  expect(connectDevice().hourStyle()).toBe(style);
});

test('the launching link is heard once, then each later one', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('wagelight://timer');
  const device = connectDevice();
  await Promise.resolve();
  const heard = jest.fn();
  device.onLink(heard)();
  device.onLink(heard);
  Linking.addEventListener.mock.lastCall[1]({ url: 'wagelight://fast' });
  expect(heard.mock.calls).toEqual([['wagelight://timer'], ['wagelight://fast']]);
});

test('a system sheet over the app is not the background', () => {
  const heard = jest.fn();
  connectDevice().onPresenceChange(heard);
  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);
  expect(heard.mock.calls).toEqual([['background'], ['foreground']]);
});

test('the system appearance lifts the override', () => {
  const setColorScheme = watch(Appearance, 'setColorScheme');
  ['dark', 'system'].forEach(connectDevice().setAppearance);
  expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});

test('a haptic is played by its iOS name', () => {
  const trigger = watch(native.RNHapticFeedback, 'trigger');
  haptics.play('success');
  expect(trigger).toHaveBeenCalledWith('notificationSuccess', expect.anything());
});
