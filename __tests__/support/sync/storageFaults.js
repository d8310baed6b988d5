import { getStorageKey } from './storedRecords';

export const CORRUPT_TEXT = '{"attempts":3,"mak';

function isHistoryPageKey(key) {
  return key.includes(':history:');
}

export function getHistoryPageKeys(storage) {
  return [...storage.items.keys()].filter(isHistoryPageKey);
}

/** Replaces the record that key names, which is a stored value or a line of a history page. */
export function corruptRecord({ storage, userId }, key, text = CORRUPT_TEXT) {
  const { items } = storage;
  const storageKey = getStorageKey(userId, key);
  const linePattern = new RegExp(`^${key} .*`, 'm');
  const pageKey = getHistoryPageKeys(storage).find((candidate) =>
    linePattern.test(items.get(candidate)),
  );

  if (pageKey) items.set(pageKey, items.get(pageKey).replace(linePattern, `${key} ${text}`));
  else if (items.has(storageKey)) items.set(storageKey, text);
  else throw new Error(`storage has no record with the key "${key}"`);
}

/** Replaces methods of storage. Returns a function that restores them. */
function replaceMethods(storage, methods) {
  const originalStorage = { ...storage };
  Object.assign(storage, methods);
  return () => Object.assign(storage, originalStorage);
}

/** Rejects each call of methodNames with a key that satisfies isRejected. Returns a restore function. */
function rejectCalls(storage, methodNames, isRejected = () => true) {
  const methods = methodNames.map((methodName) => {
    const method = storage[methodName];
    // target is a key, a list of keys or a list of [key, value] pairs.
    async function rejectOrCall(target, value) {
      const keys = [target].flat().map((item) => (Array.isArray(item) ? item[0] : item));
      const rejectedKey = keys.find(isRejected);
      if (rejectedKey) throw new Error(`${methodName} failed for the key "${rejectedKey}"`);
      return method(target, value);
    }
    return [methodName, rejectOrCall];
  });
  return replaceMethods(storage, Object.fromEntries(methods));
}

/** Makes every write fail, while reads and removals work. Returns a function that frees space. */
export function fillStorage(storage) {
  return rejectCalls(storage, ['setItem', 'multiSet']);
}

/** A full disk on iOS, where a removal rewrites a file too. Returns a function that frees space. */
export function rejectWritesAndRemovals(storage) {
  return rejectCalls(storage, ['setItem', 'multiSet', 'removeItem', 'multiRemove']);
}

/** Storage with space for small records only. Returns a function that frees space. */
export function rejectHistoryPageWrites(storage) {
  return rejectCalls(storage, ['multiSet'], isHistoryPageKey);
}

/** Returns a function that allows the reads again. */
export function rejectHistoryPageReads(storage) {
  return rejectCalls(storage, ['getItem', 'multiGet'], isHistoryPageKey);
}

/** On iOS a long value has its own file. If that is unreadable, one read fails and the key is dropped. */
export function corruptValueFile(storage, corruptKey) {
  const dropCorruptKey = (key) => key === corruptKey && storage.items.delete(key);
  rejectCalls(storage, ['getItem', 'multiGet'], dropCorruptKey);
}

/**
 * Lets multiSet and multiRemove change keyCount more keys, one at a time as on iOS. After that they
 * never settle, as if the process had died. Returns `{ isInterrupted, restore() }`.
 */
export function interruptStorageAfter(storage, keyCount) {
  const interruption = { isInterrupted: false };
  let remainingKeyCount = keyCount;

  function interruptMethod(method) {
    return async (changes) => {
      const allowedChanges = changes.slice(0, remainingKeyCount);
      remainingKeyCount -= allowedChanges.length;
      await method(allowedChanges);
      if (allowedChanges.length === changes.length) return;
      interruption.isInterrupted = true;
      await new Promise(() => {});
    };
  }

  interruption.restore = replaceMethods(storage, {
    multiSet: interruptMethod(storage.multiSet),
    multiRemove: interruptMethod(storage.multiRemove),
  });
  return interruption;
}
