import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { FlagStorage } from '../services/storage';

const storage = createAsyncStorage('flags');

export const flags: FlagStorage = {
  async readAll() {
    const stored = Object.entries(await storage.getMany(await storage.getAllKeys()));
    return Object.fromEntries(
      stored.filter((entry): entry is [string, string] => entry[1] !== null),
    );
  },
  write: (name, value) => storage.setItem(name, value),
  clear: () => storage.clear(),
};
