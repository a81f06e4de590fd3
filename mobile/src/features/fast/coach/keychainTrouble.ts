import { Refusal } from '@wagelight/core/refusal';

/** Takes no error, so that nothing of a key can be passed on in one. */
export function refuseKeychain(): never {
  throw new Refusal('Your iPhone’s Keychain could not be opened. Please try again.');
}
