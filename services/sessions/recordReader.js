import { CORRUPT_PREFIX, CURSORS_KEY } from './storageKeys';

const CHUNK_SIZE = 500;

function parseRecord(text, schema) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Reads and validates JSON records. A corrupt record is reported and quarantined, never lost. */
export function createRecordReader({ userStorage, writer, createId, onCorruptRecord }) {
  function quarantineRecord(key, text, replacement) {
    onCorruptRecord();
    return writer.enqueueOperation(async () => {
      // Without cursors, the next download restores everything that the server holds.
      await userStorage.removeItem(CURSORS_KEY);
      await userStorage.setItem(`${CORRUPT_PREFIX}${createId()}:${key}`, text);
      if (replacement) await userStorage.setItem(key, JSON.stringify(replacement));
      else await userStorage.removeItem(key);
    });
  }

  /** Resolves to a Map from key to record. A corrupt record becomes replacement, or is omitted. */
  async function readRecords(keys, schema, replacement) {
    const records = new Map();
    for (let offset = 0; offset < keys.length; offset += CHUNK_SIZE) {
      if (keys.length > CHUNK_SIZE) await yieldToEventLoop();
      const pairs = await userStorage.multiGet(keys.slice(offset, offset + CHUNK_SIZE));
      for (const [key, text] of pairs) {
        if (text === null) continue;
        const record = parseRecord(text, schema);
        if (!record) await quarantineRecord(key, text, replacement);
        if (record ?? replacement) records.set(key, record ?? replacement);
      }
    }
    return records;
  }

  async function readRecord(key, schema, replacement) {
    const records = await readRecords([key], schema, replacement);
    return records.get(key) ?? null;
  }

  return { readRecord, readRecords };
}
