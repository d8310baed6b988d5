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

/** A corrupt file on iOS, where each history page has its own. Returns a restore function. */
export function rejectHistoryPageReads(storage) {
  return rejectCalls(storage, ['multiGet'], HISTORY_PAGE_PATTERN);
}
