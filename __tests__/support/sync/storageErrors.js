const HISTORY_PAGE_PATTERN = /:history:/;

/** Rejects each call of methodNames with a key that matches keyPattern. Returns a restore function. */
function rejectCalls(storage, methodNames, keyPattern) {
  const originalStorage = { ...storage };
  for (const methodName of methodNames) {
    // The first argument is a key, a list of keys or a list of [key, value] pairs.
    storage[methodName] = async (...values) => {
      const keys = [values[0]].flat().map((item) => (Array.isArray(item) ? item[0] : item));
      const rejectedKey = keys.find((key) => keyPattern.test(key));
      if (rejectedKey) throw new Error(`${methodName} failed for the key "${rejectedKey}"`);
      return originalStorage[methodName](...values);
    };
  }
  return () => Object.assign(storage, originalStorage);
}

/** A full disk on iOS, where a removal rewrites a file too. Returns a function that frees space. */
export function rejectWritesAndRemovals(storage) {
  return rejectCalls(storage, ['setItem', 'multiSet', 'removeItem', 'multiRemove'], /./);
}

/** Storage with space for small records only. Returns a function that frees space. */
export function rejectHistoryPageWrites(storage) {
  return rejectCalls(storage, ['multiSet'], HISTORY_PAGE_PATTERN);
}

/** On iOS a long value has its own file. If that is unreadable, one read fails and the key is dropped. */
export function corruptValueFile(storage, corruptKey) {
  const originalStorage = { ...storage };
  for (const methodName of ['getItem', 'multiGet']) {
    storage[methodName] = async (keys) => {
      if (![keys].flat().includes(corruptKey)) return originalStorage[methodName](keys);
      Object.assign(storage, originalStorage);
      storage.items.delete(corruptKey);
      throw new Error(`Failed to read the storage file of the key "${corruptKey}"`);
    };
  }
}
