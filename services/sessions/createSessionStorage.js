import { createHistoryStorage } from './historyStorage';
import { createRecordReader } from './recordReader';
import { createRecordWriter } from './recordWriter';
import { createUnsyncedStorage } from './unsyncedStorage';

/** Returns `{ unsyncedStorage, historyStorage, waitForWrites }`, which share one write order. */
export function createSessionStorage({
  userStorage,
  userId,
  createId,
  onWriteStatus,
  onCorruptRecord,
}) {
  const writer = createRecordWriter(userStorage, onWriteStatus);
  const reader = createRecordReader({ userStorage, writer, createId, onCorruptRecord });
  return {
    unsyncedStorage: createUnsyncedStorage({ reader, writer }),
    historyStorage: createHistoryStorage({ reader, writer, userId }),
    waitForWrites: writer.waitForWrites,
  };
}
