import { native, watch } from '../native/phone';
import { flags } from '../../src/adapters/flags';
import { keychain } from '../../src/adapters/keychain';
import { rejection } from '../native/rejection';
import { keychainItems, stores } from '../native/storage';

test('flags are written, replaced and cleared', async () => {
  await flags.write('appearance', 'light');
  await flags.write('appearance', 'dark');
  await flags.write('empty', '');
  expect(await flags.readAll()).toEqual({ appearance: 'dark', empty: '' });
  await flags.clear();
  expect(await flags.readAll()).toEqual({});
});

describe('keychain', () => {
  test('each provider keeps its own key', async () => {
    await keychain.write('anthropic', 'first');
    await keychain.write('openai', 'second');
    await keychain.remove('openai');
    await keychain.remove('openai');
    expect(await keychain.read('anthropic')).toBe('first');
    expect(await keychain.read('openai')).toBeNull();
  });

  test('a key stays on this phone, and in the Keychain alone', async () => {
    await keychain.write('openai', 'secret');
    const [item] = keychainItems.values();
    expect(item.accessible).toBe('AccessibleWhenUnlockedThisDeviceOnly');
    expect(item.cloudSync).toBeUndefined();
    expect([...stores.values()].flatMap(store => [...store]).join()).not.toContain('secret');
  });

  test('a read refused while the phone is locked loses nothing', async () => {
    await keychain.write('openai', 'secret');
    watch(native.RNKeychainManager, 'getGenericPasswordForOptions').mockRejectedValueOnce(
      rejection('-25308', 'User interaction is not allowed.'),
    );
    await expect(keychain.read('openai')).rejects.toThrow('not allowed');
    expect(await keychain.read('openai')).toBe('secret');
  });
});
