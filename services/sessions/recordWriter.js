/**
 * Writes JSON records to userStorage, one operation at a time and in call order.
 * Operations never reject: each resolves to whether it succeeded, and then calls
 * onStatus(hasFailure). A record is `[key, value]`, and a null value removes the key.
 */
export function createRecordWriter(userStorage, onStatus) {
  const failedRecords = new Map();
  // A removal also succeeds on full storage, so it does not reset this.
  let hasFailure = false;
  let lastOperation = Promise.resolve(true);

  async function applyRecords(records) {
    const pairs = records
      .filter(([, value]) => value !== null)
      .map(([key, value]) => [key, JSON.stringify(value)]);
    const removedKeys = records.filter(([, value]) => value === null).map(([key]) => key);
    if (removedKeys.length > 0) await userStorage.multiRemove(removedKeys);
    if (pairs.length > 0) {
      await userStorage.multiSet(pairs);
      hasFailure = false;
    }
  }

  async function applyRetriedRecords(records) {
    for (const [key, value] of records) failedRecords.set(key, value);
    await applyRecords(records);
    for (const [key] of records) failedRecords.delete(key);
  }

  async function tryOperation(operation) {
    try {
      await operation();
      return true;
    } catch {
      hasFailure = true;
      return false;
    }
  }

  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(async () => {
      const isSuccessful = await tryOperation(operation);
      if (isSuccessful && failedRecords.size > 0) {
        await tryOperation(() => applyRetriedRecords([...failedRecords]));
      }
      onStatus(hasFailure);
      return isSuccessful;
    });
    return lastOperation;
  }

  return {
    /** Runs the async function operation, which may use userStorage directly, in its turn. */
    enqueueOperation,

    /** For records that the server also holds. */
    writeOnce: (records) => enqueueOperation(() => applyRecords(records)),

    /** For unsynced work. Failed records are written again after each successful operation. */
    writeWithRetry: (records) => enqueueOperation(() => applyRetriedRecords(records)),

    /** Once the failed records are stored, no unsynced work is at risk, so the failure ends. */
    retryFailedWrites: () =>
      enqueueOperation(async () => {
        await applyRetriedRecords([...failedRecords]);
        hasFailure = false;
      }),

    /** Removes each group of keys only after the group before it is gone. Failures are retried. */
    removeInOrder: (keyGroups) =>
      enqueueOperation(async () => {
        // Deleting first moves each key to the end, so that a retry keeps their order.
        for (const key of keyGroups.flat()) {
          failedRecords.delete(key);
          failedRecords.set(key, null);
        }
        for (const keys of keyGroups) await applyRetriedRecords(keys.map((key) => [key, null]));
      }),

    waitForWrites: () => lastOperation,
  };
}
