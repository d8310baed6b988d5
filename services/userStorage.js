export const STORAGE_KEY_PREFIX = 'spotup:v1:';

/** Returns a view of storage that holds only userId's keys. Values are strings, as in AsyncStorage. */
export function createUserStorage(storage, userId) {
  const prefix = `${STORAGE_KEY_PREFIX}${userId}:`;
  const addPrefix = (key) => prefix + key;
  const removePrefix = (key) => key.slice(prefix.length);

  return {
    getItem: (key) => storage.getItem(addPrefix(key)),
    setItem: (key, value) => storage.setItem(addPrefix(key), value),
    removeItem: (key) => storage.removeItem(addPrefix(key)),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map(removePrefix);
    },
    async multiGet(keys) {
      const pairs = await storage.multiGet(keys.map(addPrefix));
      return pairs.map(([key, value]) => [removePrefix(key), value]);
    },
    multiSet: (pairs) => storage.multiSet(pairs.map(([key, value]) => [addPrefix(key), value])),
    multiRemove: (keys) => storage.multiRemove(keys.map(addPrefix)),
  };
}

export async function clearUserStorage(userStorage) {
  await userStorage.multiRemove(await userStorage.getAllKeys());
}
