// docs/offline.md describes each record. All keys are relative to one user's storage.
export const LIVE_KEY = 'live';
export const CURSORS_KEY = 'cursors';

export const DRAFT_PREFIX = 'draft:';
export const DRAFT_BACKUP_PREFIX = 'draftBackup:';
export const ENTRY_PREFIX = 'entry:';
export const QUEUE_PREFIX = 'queue:';
export const HISTORY_PAGE_PREFIX = 'history:';
export const CORRUPT_PREFIX = 'corrupt:';

// The keys of the records inside history pages.
export const SESSION_PREFIX = 'session:';
export const WORKOUT_PREFIX = 'workout:';

export function getEntryKey(sessionId, index) {
  return `${ENTRY_PREFIX}${sessionId}:${index}`;
}

export function getEntryKeys(sessionId, entryCount) {
  return Array.from({ length: entryCount }, (_, index) => getEntryKey(sessionId, index));
}

/** Returns the id that follows the prefix of key. */
export function getKeyId(key) {
  return key.split(':')[1];
}

export function filterKeys(keys, prefix) {
  return keys.filter((key) => key.startsWith(prefix));
}
