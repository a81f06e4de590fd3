export const stores = new Map();
export const keychainItems = new Map();

const store = name => stores.get(name) ?? stores.set(name, new Map()).get(name);

export const RNAsyncStorage = {
  getKeys: async name => [...store(name).keys()],
  getValues: async (name, keys) =>
    keys.filter(key => store(name).has(key)).map(key => ({ key, value: store(name).get(key) })),
  setValues: async (name, entries) =>
    entries.forEach(({ key, value }) => store(name).set(key, value)),
  removeValues: async (name, keys) => keys.forEach(key => store(name).delete(key)),
  clearStorage: async name => store(name).clear(),
};

/** After RNKeychainManager.mm: a service holds one item, and an empty one answers `false`. */
export const RNKeychainManager = {
  async setGenericPasswordForOptions(options, username, password) {
    keychainItems.set(options.service, { ...options, username, password });
    return { service: options.service, storage: 'keychain' };
  },
  getGenericPasswordForOptions: async ({ service }) => keychainItems.get(service) ?? false,
  async resetGenericPasswordForOptions({ service }) {
    keychainItems.delete(service);
    return true;
  },
};
