import { native, watch } from '../native/phone';
import { lockScreen } from '../../src/adapters/lockScreen';
import { rejection } from '../native/rejection';

const RUNNING = { countsFrom: 1_800_000_000_000, heldSeconds: null, details: null };

test('without details, only the time reaches the Lock Screen', async () => {
  const start = watch(native.LockScreen, 'start');
  await lockScreen.start(RUNNING);
  expect(start).toHaveBeenCalledWith({ countsFrom: RUNNING.countsFrom });
});

test('a break at zero seconds still holds, and details are passed on', async () => {
  const start = watch(native.LockScreen, 'start');
  const details = { title: 'Harbor Legal', subtitle: 'Drafting' };
  await lockScreen.start({ ...RUNNING, heldSeconds: 0, details });
  expect(start).toHaveBeenCalledWith({
    countsFrom: RUNNING.countsFrom,
    heldSeconds: 0,
    ...details,
  });
});

test('a stop waits for the start before it, even one that fails', async () => {
  const finished = [];
  watch(native.LockScreen, 'stop').mockImplementation(async () => finished.push('stop'));
  watch(native.LockScreen, 'start').mockImplementation(async () => {
    await new Promise(resolve => setTimeout(resolve, 5));
    finished.push('start');
    throw rejection('ERR_LIVE_ACTIVITY');
  });
  const outcomes = await Promise.allSettled([lockScreen.start(RUNNING), lockScreen.stop()]);
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(finished).toEqual(['start', 'stop']);
});
