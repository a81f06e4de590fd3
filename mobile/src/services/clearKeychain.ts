import { COACH_PROVIDERS } from '@wagelight/core/fasting/provider';
import type { Keychain } from './storage';

export async function clearKeychain(keychain: Keychain): Promise<void> {
  await Promise.all(COACH_PROVIDERS.map(provider => keychain.remove(provider)));
}
