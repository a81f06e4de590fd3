import type { FlagStorage, Keychain } from '@wagelight/mobile/src/services/storage';
import { nativeCall, nativeChange } from './phone/calls';
import { phoneState } from './phone/state';

export const flags: FlagStorage = {
  readAll: () => nativeCall('flags', () => ({ ...phoneState.getState().flags })),
  write: (name, value) =>
    nativeChange('flags', state => ({ flags: { ...state.flags, [name]: value } })),
  clear: () => nativeChange('flags', () => ({ flags: {} })),
};

export const keychain: Keychain = {
  read: provider => nativeCall('keychain', () => phoneState.getState().keychain[provider] ?? null),
  write: (provider, key) =>
    nativeChange('keychain', state => ({ keychain: { ...state.keychain, [provider]: key } })),
  remove: provider =>
    nativeChange('keychain', ({ keychain: { [provider]: removed, ...kept } }) => ({
      keychain: kept,
    })),
};
