import { createHistoryStorage } from './historyStorage';
import { createPagedStorage } from './pagedStorage';
import { createRecordReader } from './recordReader';
import { createRecordWriter } from './recordWriter';
import { createUnsyncedStorage } from './unsyncedStorage';

/** Returns the storage services of sessions, which share one write order. */
export function createSessionStorage({
  userStorage,
  userId,
  createId,
  onWriteStatus,
  onCorruptRecord,
}) {
  const writer = createRecordWriter(userStorage, onWriteStatus);
  const pagedStorage = createPagedStorage(userStorage, createId);
  const readerOptions = { userStorage, writer, createId, onCorruptRecord };
  const reader = createRecordReader({ ...readerOptions, source: userStorage });
  const pagedReader = createRecordReader({ ...readerOptions, source: pagedStorage });

  return {
    unsyncedStorage: createUnsyncedStorage({ reader, writer }),
    historyStorage: createHistoryStorage({
      userStorage,
      reader,
      writer,
      pagedStorage,
      pagedReader,
      userId,
    }),
    retryFailedWrites() {
      writer.retryFailedWrites();
      writer.enqueueOperation(pagedStorage.writeChangedPages);
    },
    waitForWrites: writer.waitForWrites,
  };
}
