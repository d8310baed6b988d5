import { MAX_SESSION_ENTRIES } from '../../functions/domain/limits.js';
import {
  draftRecordSchema,
  entryRecordSchema,
  liveRecordSchema,
  queueRecordSchema,
} from './recordSchemas';
import {
  DRAFT_BACKUP_PREFIX,
  DRAFT_PREFIX,
  ENTRY_PREFIX,
  filterKeys,
  getEntryKey,
  getEntryKeys,
  getKeyId,
  LIVE_KEY,
  QUEUE_PREFIX,
} from './storageKeys';

const DRAFT_PREFIXES = [DRAFT_PREFIX, DRAFT_BACKUP_PREFIX];

/** The draft is stored twice, because a session cannot upload without its checkpoint's team. */
function createDraftRecords({ id, teamId, assignmentId, workout, startedAt, earlierDrillTotals }) {
  const draft = { id, teamId, assignmentId, workout, startedAt, earlierDrillTotals };
  return DRAFT_PREFIXES.map((prefix) => [prefix + id, draft]);
}

function getDraftKeys(sessionId) {
  return DRAFT_PREFIXES.map((prefix) => prefix + sessionId);
}

function createFreeDraft(id, startedAt) {
  return { id, teamId: null, assignmentId: null, workout: null, startedAt, earlierDrillTotals: {} };
}

function createEntryRecord({ id }, { index, zoneId, drillId, attempts, makes, mode, loggedAt }) {
  return [getEntryKey(id, index), { index, zoneId, drillId, attempts, makes, mode, loggedAt }];
}

function createLiveRecord({ id, selection }) {
  return [LIVE_KEY, { sessionId: id, selection }];
}

/** item.entries have keys of their own. */
function createQueueRecord(item) {
  return [QUEUE_PREFIX + item.sessionId, { ...item, entries: undefined }];
}

/**
 * Stores the work that only this device holds: the live session and the upload queue.
 * A session's draft and entries stay until it is confirmed or deleted, so it can be rebuilt from them.
 */
export function createUnsyncedStorage({ reader, writer }) {
  // Sessions that have been live since launch. The store holds them, so they need no recovery.
  const openedSessionIds = new Set();
  const restoredSessionIds = new Set();
  const sessionIdsWithNewEntries = new Set();

  async function readEntries(sessionId, entryCount = MAX_SESSION_ENTRIES) {
    const keys = getEntryKeys(sessionId, entryCount);
    return [...(await reader.readRecords(keys, entryRecordSchema)).values()];
  }

  /** Resolves to `{ draft, entries }`, or null. With no intact draft, the session becomes free. */
  async function readDraft(sessionId) {
    const entries = await readEntries(sessionId);
    const backup = await reader.readRecord(DRAFT_BACKUP_PREFIX + sessionId, draftRecordSchema);
    const replacement = backup ?? createFreeDraft(sessionId, entries[0]?.loggedAt ?? 0);
    const draftKey = DRAFT_PREFIX + sessionId;
    // iOS drops the key of a value that it cannot read.
    const draft = (await reader.readRecord(draftKey, draftRecordSchema, replacement)) ?? backup;
    if (!draft) return null;

    restoredSessionIds.add(sessionId);
    if (draft.workout) return { draft, entries };
    return { draft, entries: entries.map((entry) => ({ ...entry, drillId: null })) };
  }

  /**
   * Takes a list of `{ sessionId, entryCount }`. Entries go last, so that an interruption never
   * leaves a draft or a finish item with only some of them.
   */
  function removeSessions(items) {
    return writer.removeInOrder([
      items.flatMap(({ sessionId }) => getDraftKeys(sessionId)),
      items.map(({ sessionId }) => QUEUE_PREFIX + sessionId),
      items.flatMap(({ sessionId, entryCount }) => getEntryKeys(sessionId, entryCount)),
    ]);
  }

  return {
    readEntries,
    removeSessions,

    /** Returns whether sessionId was rebuilt from its stored draft and entries since launch. */
    isSessionRestored: (sessionId) => restoredSessionIds.has(sessionId),

    /** Returns whether an entry of sessionId was logged since launch. */
    hasNewEntries: (sessionId) => sessionIdsWithNewEntries.has(sessionId),

    saveDraft(liveSession) {
      openedSessionIds.add(liveSession.id);
      writer.writeWithRetry(createDraftRecords(liveSession));
    },

    saveEntry(liveSession, entry) {
      sessionIdsWithNewEntries.add(liveSession.id);
      writer.writeWithRetry([createEntryRecord(liveSession, entry), createLiveRecord(liveSession)]);
    },

    /** The draft goes last, so that a partial copy is never recovered as a second session. */
    saveLiveSession(liveSession, entries, previousId) {
      openedSessionIds.add(liveSession.id);
      if (restoredSessionIds.has(previousId)) restoredSessionIds.add(liveSession.id);
      writer.writeWithRetry([
        ...entries.map((entry) => createEntryRecord(liveSession, entry)),
        createLiveRecord(liveSession),
        ...createDraftRecords(liveSession),
      ]);
    },

    /** Stores the entries and the draft of a finished session that has a new id. */
    saveSessionCopy(session, entries, previousId) {
      if (restoredSessionIds.has(previousId)) restoredSessionIds.add(session.id);
      writer.writeWithRetry([
        ...entries.map((entry) => createEntryRecord(session, entry)),
        ...createDraftRecords({ ...session, earlierDrillTotals: {} }),
      ]);
    },

    removeEntry(liveSession, index) {
      const key = getEntryKey(liveSession.id, index);
      writer.writeWithRetry([[key, null], createLiveRecord(liveSession)]);
    },

    saveSelection: (liveSession) => writer.writeWithRetry([createLiveRecord(liveSession)]),

    closeLiveSession: () => writer.writeWithRetry([[LIVE_KEY, null]]),

    saveQueueItem: (item) => writer.writeWithRetry([createQueueRecord(item)]),

    /** Also removes the records that a launch would restore the session from if item were lost. */
    async saveDeleteItem(item) {
      const write = writer.writeWithRetry([createQueueRecord(item)]);
      writer.removeInOrder([getDraftKeys(item.sessionId)]);
      if (await write) return;

      // The queue key can still hold the session's finish item.
      removeSessions([item]);
      writer.writeWithRetry([createQueueRecord(item)]);
    },

    /** Resolves to `{ draft, entries, selection }`, or null. Lists no keys and reads no history. */
    async readLiveSession() {
      const liveRecord = await reader.readRecord(LIVE_KEY, liveRecordSchema);
      if (!liveRecord) return null;

      const { sessionId, selection } = liveRecord;
      const queueItem = await reader.readRecord(QUEUE_PREFIX + sessionId, queueRecordSchema);
      const storedDraft = queueItem ? null : await readDraft(sessionId);
      if (!storedDraft) return null;

      openedSessionIds.add(sessionId);
      return { ...storedDraft, selection };
    },

    /**
     * Resolves to `{ items, orphanedDrafts }`, and removes what interrupted operations left in keys.
     * An orphaned draft has entries but is neither live nor queued.
     */
    async readQueue(keys) {
      const queueKeys = filterKeys(keys, QUEUE_PREFIX).filter(
        (key) => !openedSessionIds.has(getKeyId(key)),
      );
      const items = [...(await reader.readRecords(queueKeys, queueRecordSchema)).values()];
      items.sort((first, second) => first.sequence - second.sequence);

      const usedIds = new Set([...openedSessionIds, ...items.map((item) => item.sessionId)]);
      const getUnusedKeys = (prefix) =>
        filterKeys(keys, prefix).filter((key) => !usedIds.has(getKeyId(key)));

      const orphanedDrafts = [];
      for (const sessionId of new Set(DRAFT_PREFIXES.flatMap(getUnusedKeys).map(getKeyId))) {
        const storedDraft = await readDraft(sessionId);
        if (storedDraft?.entries.length > 0) {
          orphanedDrafts.push(storedDraft);
          usedIds.add(sessionId);
        }
      }

      writer.removeInOrder([...DRAFT_PREFIXES, ENTRY_PREFIX].map(getUnusedKeys));
      return { items, orphanedDrafts };
    },
  };
}
