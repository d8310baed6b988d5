import { getStorageKey } from './storedRecords';

export const CORRUPT_TEXT = '{"attempts":3,"mak';

export function getHistoryPageKeys(storage) {
  return [...storage.items.keys()].filter((key) => key.includes(':history:'));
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

/** Makes every write fail, while reads and removals work. Returns a function that frees space. */
export function fillStorage(storage) {
  const rejectWrite = () => Promise.reject(new Error('database or disk is full (SQLITE_FULL)'));
  return replaceMethods(storage, { setItem: rejectWrite, multiSet: rejectWrite });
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
