import { cursorsRecordSchema, sessionRecordSchema, workoutRecordSchema } from './recordSchemas';
import { decodeSession, decodeWorkout, encodeSession, encodeWorkout } from './sessionEncoding';
import { CURSORS_KEY, filterKeys, getKeyId, SESSION_PREFIX, WORKOUT_PREFIX } from './storageKeys';

/** Stores the device's copy of what the server holds: synced sessions and the download cursors. */
export function createHistoryStorage({
  userStorage,
  reader,
  writer,
  pagedStorage,
  pagedReader,
  userId,
}) {
  const workoutRecordIdsByContent = new Map();
  // After a failed write no cursors are stored, so the next launch downloads what is missing.
  let hasFailedWrite = false;

  /** Resolves to whether write succeeded. */
  async function trackWrite(write) {
    if (await write) return true;
    hasFailedWrite = true;
    await writer.removeInOrder([[CURSORS_KEY]]);
    return false;
  }

  /** A workout record takes the id of the first session that uses it. */
  function createRecords(session) {
    const sessionKey = SESSION_PREFIX + session.id;
    if (!session.workout) return [[sessionKey, encodeSession(session, null)]];

    const workoutRecord = encodeWorkout(session.workout);
    const content = JSON.stringify(workoutRecord);
    const workoutRecordId = workoutRecordIdsByContent.get(content);
    if (workoutRecordId) return [[sessionKey, encodeSession(session, workoutRecordId)]];

    workoutRecordIdsByContent.set(content, session.id);
    return [
      [WORKOUT_PREFIX + session.id, workoutRecord],
      [sessionKey, encodeSession(session, session.id)],
    ];
  }

  function writeRecords(records) {
    const pairs = records.map(([key, record]) => [key, JSON.stringify(record)]);
    return writer.enqueueOperation(() => pagedStorage.multiSet(pairs));
  }

  function removeRecords(keys) {
    return writer.enqueueOperation(() => pagedStorage.multiRemove(keys));
  }

  return {
    saveSessions: (sessions) => trackWrite(writeRecords(sessions.flatMap(createRecords))),

    removeSessions: (sessionIds) =>
      trackWrite(removeRecords(sessionIds.map((id) => SESSION_PREFIX + id))),

    /** Call it only after the writes of the downloaded page have settled. */
    async saveCursors(cursors) {
      if (!hasFailedWrite) await writer.writeOnce([[CURSORS_KEY, cursors]]);
    },

    /** Resolves to `{ sessions, tombstones, hasDownloaded }`, or null before the first page. */
    readCursors: () => reader.readRecord(CURSORS_KEY, cursorsRecordSchema),

    /** Resolves to the stored sessions, and removes the workouts that none of them uses. */
    async readSessions() {
      const keys = await pagedStorage.getAllKeys();
      const workoutKeys = filterKeys(keys, WORKOUT_PREFIX);
      const sessionKeys = filterKeys(keys, SESSION_PREFIX);
      const workoutRecords = await pagedReader.readRecords(workoutKeys, workoutRecordSchema);
      const sessionRecords = await pagedReader.readRecords(sessionKeys, sessionRecordSchema);

      const usedWorkouts = new Map();
      function getWorkout(workoutRecordId) {
        const record = workoutRecords.get(WORKOUT_PREFIX + workoutRecordId);
        if (record && !usedWorkouts.has(workoutRecordId)) {
          usedWorkouts.set(workoutRecordId, decodeWorkout(record));
          workoutRecordIdsByContent.set(JSON.stringify(record), workoutRecordId);
        }
        return usedWorkouts.get(workoutRecordId);
      }

      const sessions = [...sessionRecords].map(([key, record]) =>
        decodeSession({ id: getKeyId(key), userId, record, getWorkout }),
      );
      const isUnused = (key) => !usedWorkouts.has(getKeyId(key));
      removeRecords([...workoutRecords.keys()].filter(isUnused));
      return sessions;
    },

    /** The cursors go first, so that an interruption leads to a full download. */
    clearHistory(keys) {
      workoutRecordIdsByContent.clear();
      return writer.enqueueOperation(async () => {
        await userStorage.removeItem(CURSORS_KEY);
        await pagedStorage.clear(keys);
      });
    },
  };
}
