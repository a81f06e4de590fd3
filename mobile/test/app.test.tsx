// The browser tests draw with react-native-web. This one uses iOS's components and the adapters.
import { native, watch } from './native/phone';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import { AppRegistry } from 'react-native';
import { phoneServices } from '../src/adapters/phoneServices';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const START = Date.UTC(2027, 0, 12, 14, 5);
const PATIENCE = { timeout: 10_000 };

function launch() {
  // As on Hermes.
  delete Array.prototype.toSorted;
  const register = watch(AppRegistry, 'registerComponent');
  require('../index');
  const PhoneApp = register.mock.calls.find(([name]) => name === 'Wagelight')[1]();
  render(<PhoneApp />);
}

beforeAll(() => {
  jest.useFakeTimers({ now: START });
});

afterAll(() => {
  jest.useRealTimers();
});

test('a new user adds a client, runs the clock and sends a timesheet', async () => {
  const complaints = [watch(console, 'error'), watch(console, 'warn')];
  const hideLaunchScreen = watch(native.RNBootSplash, 'hide');
  const showOnLockScreen = watch(native.LockScreen, 'start');
  const share = watch(native.RNShare, 'open');
  const now = watch(phoneServices.device, 'now').mockReturnValue(START);
  const user = userEvent.setup();
  const tap = async (name, role = 'button') =>
    user.press(await screen.findByRole(role, { name, disabled: false }, PATIENCE));

  launch();
  await tap('Start a clock');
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

  for (const tab of screen.getAllByRole('tab')) {
    await user.press(tab);
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
  await tap('Today', 'tab');
  await tap('Settings');
  await screen.findByRole('heading', { name: 'Settings' }, PATIENCE);

  // A browser draws text that is outside a Text. iOS does not.
  const bareText = screen.root.findAll(
    node => node.type !== 'Text' && node.children.some(child => typeof child === 'string'),
  );
  expect(
    bareText.flatMap(node => node.children.filter(child => typeof child === 'string')),
  ).toEqual([]);
  expect(complaints.flatMap(spy => spy.mock.calls)).toEqual([]);
}, 600_000);
