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

/** Reads and validates the JSON records in source. A corrupt one is reported and quarantined, never lost. */
export function createRecordReader({ source, userStorage, writer, createId, onCorruptRecord }) {
  function quarantineRecord(key, text, replacement) {
    onCorruptRecord();
    return writer.enqueueOperation(async () => {
      // Without cursors, the next download restores everything that the server holds.
      await userStorage.removeItem(CURSORS_KEY);
      await userStorage.setItem(`${CORRUPT_PREFIX}${createId()}:${key}`, text);
      if (replacement) await source.multiSet([[key, JSON.stringify(replacement)]]);
      else await source.multiRemove([key]);
    });
  }

  /** Resolves to a Map from key to record. A corrupt record becomes replacement, or is omitted. */
  async function readRecords(keys, schema, replacement) {
    const records = new Map();
    for (let offset = 0; offset < keys.length; offset += CHUNK_SIZE) {
      if (keys.length > CHUNK_SIZE) await yieldToEventLoop();
      const pairs = await source.multiGet(keys.slice(offset, offset + CHUNK_SIZE));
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
