import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { CoachProvider } from '@wagelight/core/fasting/provider';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../services/storage';

/** Keychain items outlive an uninstall and these marks do not, so an unmarked key is a leftover. */
const savedByThisInstall = createAsyncStorage('keychain-marks');

// Saving replaces all that a service holds, so each provider has its own.
const serviceOf = (provider: CoachProvider): string => `wagelight.coach.${provider}`;

async function remove(provider: CoachProvider): Promise<void> {
  await resetGenericPassword({ service: serviceOf(provider) });
  await savedByThisInstall.removeItem(provider);
}

export const keychain: Keychain = {
  async read(provider) {
    if ((await savedByThisInstall.getItem(provider)) === null) {
      await remove(provider);
      return null;
    }
    const found = await getGenericPassword({ service: serviceOf(provider) });
    return found ? found.password : null;
  },
  async write(provider, key) {
    const saved = await setGenericPassword(provider, key, {
      service: serviceOf(provider),
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
    if (!saved) throw new Error('The Keychain did not save the key');
    await savedByThisInstall.setItem(provider, 'saved');
  },
  remove,
};
