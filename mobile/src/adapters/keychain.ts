import type { CoachProvider } from '@wagelight/core/fasting/provider';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../services/storage';

// Saving replaces all that a service holds, so each provider has its own.
const serviceOf = (provider: CoachProvider): string => `wagelight.coach.${provider}`;

export const keychain: Keychain = {
  async read(provider) {
    const found = await getGenericPassword({ service: serviceOf(provider) });
    return found ? found.password : null;
  },
  async write(provider, key) {
    const saved = await setGenericPassword(provider, key, {
      service: serviceOf(provider),
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
    if (!saved) throw new Error('The Keychain did not save the key');
  },
  async remove(provider) {
    await resetGenericPassword({ service: serviceOf(provider) });
  },
};
