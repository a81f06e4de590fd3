// What only iOS's components are given, so that no browser test can see it.
import { watch } from './native/phone';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { App } from '../App';
import { phoneServices } from '../src/adapters/phoneServices';
import { showToast } from '../src/store/toasts';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers({ doNotFake: ['setImmediate'] });

const tap = async name =>
  userEvent.press(await screen.findByRole('button', { name }, { timeout: 30_000 }));
const pass = seconds => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const lastViewWith = prop =>
  screen.root.findAll(node => typeof node.type === 'string' && node.props[prop]).at(-1);

test('pages slide in, and fade once Reduce Motion is on', async () => {
  render(<App services={phoneServices} />);
  await tap('Settings');
  expect(lastViewWith('stackAnimation').props.stackAnimation).toBe('default');

  const warn = watch(console, 'warn').mockImplementation();
  act(() => {
    for (const [event, listener] of AccessibilityInfo.addEventListener.mock.calls)
      if (event === 'reduceMotionChanged') listener(true);
  });
  expect(lastViewWith('stackAnimation').props.stackAnimation).toBe('fade');
  // In development, this is how Reanimated says that it has been told.
  expect(warn.mock.calls).toEqual([[expect.stringContaining("overwritten with mode 'always'")]]);
}, 600_000);

test('VoiceOver gets a field’s error, is held in a dialog, and has time for Undo', async () => {
  render(<App services={phoneServices} />);
  await tap('Start a clock');
  const rate = await screen.findByLabelText('Hourly rate');
  // This is what makes iOS put Done above the number pad.
  expect(rate).toHaveProp('returnKeyType', 'done');
  await userEvent.paste(rate, 'twenty');
  expect(await screen.findByRole('alert')).toHaveTextContent(rate.props.accessibilityHint);

  fireEvent(rate, 'accessibilityEscape');
  await screen.findByText('Discard your changes?');
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(1);
  expect(screen.queryByLabelText('Hourly rate')).toBeNull();
  fireEvent(lastViewWith('accessibilityViewIsModal'), 'accessibilityEscape');
  expect(await screen.findByLabelText('Hourly rate')).toHaveDisplayValue('twenty');

  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  act(() => showToast({ tone: 'success', message: 'Done', action: { label: 'Undo' } }));
  await pass(29);
  expect(screen.getByText('Undo')).toBeVisible();
  await pass(2);
  expect(screen.queryByText('Undo')).toBeNull();
}, 600_000);
