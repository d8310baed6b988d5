import { LIVE_KEY } from '../../../services/sessions/storageKeys';
import { createUserStorage, STORAGE_KEY_PREFIX } from '../../../services/userStorage';
import { waitUntil } from '../waitUntil';
import { waitForStorage } from './localStore';

const UNSYNCED_KEY_PATTERN = /:(draft|draftBackup|entry|queue):/;

export function getStorageKey(userId, key) {
  return `${STORAGE_KEY_PREFIX}${userId}:${key}`;
}

export function getUnsyncedKeys(storage) {
  return [...storage.items.keys()].filter((key) => UNSYNCED_KEY_PATTERN.test(key));
}

/** Resolves to the keys that storage holds for userId, without their prefix. */
export async function listUserKeys({ storage, userId }) {
  await waitForStorage();
  return createUserStorage(storage, userId).getAllKeys();
}

/** Waits until the live session's first entry is stored, and resolves to the session's id. */
export async function readLiveSessionId({ storage }, account) {
  const text = await waitUntil(() => storage.getItem(getStorageKey(account.id, LIVE_KEY)));
  return JSON.parse(text).sessionId;
}
