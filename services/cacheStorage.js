// Cached values can be fetched or set again, so a failed read or write counts as a cache miss.
const CACHE_KEY_PREFIX = 'cache:';

/** Resolves to the cached value, or undefined when it is missing or unreadable. */
export async function readCache(userStorage, key) {
  try {
    return JSON.parse(await userStorage.getItem(CACHE_KEY_PREFIX + key)) ?? undefined;
  } catch {
    return undefined;
  }
}

export async function removeCache(userStorage, key) {
  await userStorage.removeItem(CACHE_KEY_PREFIX + key).catch(() => {});
}

/** If the write fails, the previous value is stale, so it is removed unless keepsStaleCache is set. */
export async function writeCache(userStorage, key, value, { keepsStaleCache = false } = {}) {
  try {
    await userStorage.setItem(CACHE_KEY_PREFIX + key, JSON.stringify(value));
  } catch {
    if (!keepsStaleCache) await removeCache(userStorage, key);
  }
}

/** Removes every cached value whose key satisfies predicate. */
export async function clearCache(userStorage, predicate = () => true) {
  const keys = await userStorage.getAllKeys();
  await userStorage.multiRemove(
    keys.filter(
      (key) => key.startsWith(CACHE_KEY_PREFIX) && predicate(key.slice(CACHE_KEY_PREFIX.length)),
    ),
  );
}
