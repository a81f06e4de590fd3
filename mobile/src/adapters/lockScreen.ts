import type { LockScreen } from '../services/lockScreen';
import NativeLockScreen from './specs/NativeLockScreen';
import { takeTurns } from './turns';

// ActivityKit's calls are asynchronous, so a stop could otherwise overtake the start before it.
const inTurn = takeTurns();

export const lockScreen: LockScreen = {
  start: ({ countsFrom, heldSeconds, details }) =>
    inTurn(async () => {
      await NativeLockScreen?.start({
        countsFrom,
        heldSeconds: heldSeconds ?? undefined,
        ...details,
      });
    }),
  stop: () =>
    inTurn(async () => {
      await NativeLockScreen?.stop();
    }),
};
