// The browser tests draw with react-native-web. This one uses iOS's components and the adapters.
import { native, pendingNotifications, watch } from './native/phone';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { openRecord } from '@wagelight/record/open';
import fs from 'node:fs';
import { AppRegistry } from 'react-native';
import sample from '../../dev/samples/part-time.json';
import { loadScenario } from '../../dev/scenario/load';
import { phoneServices } from '../src/adapters/phoneServices';
import { drive } from './native/cloud';
import { filesInSandbox, sandbox } from './native/files';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const START = Date.UTC(2027, 0, 12, 14, 5);
const PATIENCE = { timeout: 30_000 };

let PhoneApp, user, complaints;

const tap = async (name, role = 'button') =>
  user.press((await screen.findAllByRole(role, { name, disabled: false }, PATIENCE)).at(-1));
const passSecond = () => act(() => jest.advanceTimersByTimeAsync(1000));

function expectSoundScreens() {
  // A browser draws text that is outside a Text. iOS does not.
  const bareText = screen.root
    .findAll(node => node.type !== 'Text')
    .flatMap(node => node.children.filter(child => typeof child === 'string'));
  expect(bareText).toEqual([]);
  expect(complaints.flatMap(spy => spy.mock.calls)).toEqual([]);
}

async function visitEveryTab() {
  for (const tab of screen.getAllByRole('tab')) {
    await user.press(tab);
    await passSecond();
  }
  expectSoundScreens();
}

beforeAll(() => {
  // The database library starts each statement from setImmediate.
  jest.useFakeTimers({ now: START, doNotFake: ['setImmediate'] });
  // As on Hermes.
  delete Array.prototype.toSorted;
  const register = watch(AppRegistry, 'registerComponent');
  require('../index');
  PhoneApp = register.mock.calls.find(([name]) => name === 'Wagelight')[1]();
});

beforeEach(() => {
  user = userEvent.setup();
  complaints = [watch(console, 'error'), watch(console, 'warn')];
});

afterAll(() => {
  jest.useRealTimers();
});

test('a new user adds a client, runs the clock and sends a timesheet', async () => {
  const hideLaunchScreen = watch(native.RNBootSplash, 'hide');
  const showOnLockScreen = watch(native.LockScreen, 'start');
  const share = watch(native.RNShare, 'open');
  const now = watch(phoneServices.device, 'now').mockReturnValue(START);

  await phoneServices.keychain.write('openai', 'left-by-an-earlier-install');
  render(<PhoneApp />);
  await tap('Start a clock');
  expect(await phoneServices.keychain.read('openai')).toBeNull();
  expect(hideLaunchScreen).toHaveBeenCalled();

  await user.paste(await screen.findByLabelText('Client name'), 'Harbor Legal');
  await user.paste(screen.getByLabelText('Hourly rate'), '30');
  await tap('Save and start');
  await screen.findByRole('button', { name: 'Stop' }, PATIENCE);

  now.mockReturnValue(START + 120_000);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByTestId('earned')).toHaveTextContent('$1.00');
  expect(showOnLockScreen).toHaveBeenLastCalledWith({ countsFrom: START });

  await tap('Stop');
  await screen.findByRole('button', { name: 'Start' }, PATIENCE);
  await tap('Timesheet', 'tab');
  await tap(/^Export/);
  await waitFor(() => expect(share).toHaveBeenCalled(), PATIENCE);
  expect(fs.readFileSync(new URL(share.mock.lastCall[0].urls[0]), 'utf8')).toContain(
    'Harbor Legal',
  );

  await visitEveryTab();
}, 600_000);

test('a full record opens on every tab, and comes back from iCloud after Delete all data', async () => {
  const record = await openRecord(await phoneServices.openDatabase());
  const { now, zone } = await loadScenario(record, sample);
  await record.close();
  jest.setSystemTime(now);
  watch(phoneServices.device, 'zone').mockReturnValue(zone);
  watch(native.NotifeeApiModule, 'getNotificationSettings').mockResolvedValue({
    authorizationStatus: 1,
  });

  render(<PhoneApp />);
  await tap('Turn on iCloud copy');
  await visitEveryTab();
  const scheduled = [...pendingNotifications.keys()].sort();
  expect([drive.files.size, scheduled.length > 0]).toEqual([1, true]);

  const handedOver = [
    watch(native.LockScreen, 'start'),
    watch(native.NotifeeApiModule, 'createTriggerNotification'),
  ];
  await tap('Timer', 'tab');
  await tap('Add note');
  await user.type(await screen.findByLabelText('Note text', {}, PATIENCE), 'Memo');
  await tap('Leave open');
  await screen.findByText('Memo', {}, PATIENCE);
  expect(handedOver.flatMap(spy => spy.mock.calls)).toEqual([]);

  await tap('Settings');
  await tap('Delete all data');
  await tap('Delete all data');
  await tap('Delete from this phone only');
  await tap(/^Used Wagelight before/);
  const onPhone = filesInSandbox().map(path => fs.readFileSync(`${sandbox}/${path}`, 'utf8'));
  expect([onPhone.length, /Harbor Legal|Memo/.test(onPhone.join())]).toEqual([1, false]);
  expect(pendingNotifications.size).toBe(0);

  await tap('Restore this copy');
  await tap('Restore');
  await screen.findByText(new RegExp(`It has ${sample.sittings.length} sittings`), {}, PATIENCE);
  await tap('Done');
  await tap('Timer', 'tab');
  await screen.findByText('Memo', {}, PATIENCE);
  await passSecond();
  expect([...pendingNotifications.keys()].sort()).toEqual(scheduled);
  expectSoundScreens();
}, 600_000);
