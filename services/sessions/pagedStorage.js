import { filterKeys, HISTORY_PAGE_PREFIX, SESSION_PREFIX, WORKOUT_PREFIX } from './storageKeys';

const RECORDS_PER_PAGE = 200;
const LINE_PATTERN = new RegExp(`^((?:${SESSION_PREFIX}|${WORKOUT_PREFIX})\\S+) ([^]*)$`);

/** A line without a valid key gets one, so that its reader reports it as a corrupt record. */
function parsePage(pageKey, pageText) {
  const records = pageText.split('\n').map((line, index) => {
    const match = LINE_PATTERN.exec(line);
    return match ? [match[1], match[2]] : [`${SESSION_PREFIX}unknown:${pageKey}:${index}`, line];
  });
  return new Map(records);
}

function formatPage(records) {
  return [...records].map(([key, text]) => `${key} ${text}`).join('\n');
}

/** iOS drops the key of a file that it cannot read. The second read finds that, as a corrupt page. */
async function readPage(userStorage, key) {
  const text = await userStorage.getItem(key).catch(() => userStorage.getItem(key));
  return { key, records: parsePage(key, text ?? '') };
}

/** Resolves to `{ pages, pagesByRecordKey }`. A page is `{ key, records }`. */
async function readPages(userStorage) {
  const pageKeys = filterKeys(await userStorage.getAllKeys(), HISTORY_PAGE_PREFIX);
  const pages = await Promise.all(pageKeys.map((key) => readPage(userStorage, key)));

  const pagesByRecordKey = new Map();
  for (const page of pages) {
    for (const recordKey of page.records.keys()) pagesByRecordKey.set(recordKey, page);
  }
  return { pages, pagesByRecordKey };
}

/**
 * Holds the history's records as lines in a few large values of userStorage. On iOS, AsyncStorage
 * keeps every key and every value of up to 1,024 characters in one file that each write replaces, so a
 * key per record would make each shot rewrite the whole history. Writes must not overlap.
 */
export function createPagedStorage(userStorage, createId) {
  // A page stays here until it is stored, so each write also repeats the failed ones.
  const changedPages = new Set();
  let contentsPromise = null;

  async function runWithContents(operation) {
    contentsPromise ??= readPages(userStorage).catch((error) => {
      contentsPromise = null;
      throw error;
    });
    return operation(await contentsPromise);
  }

  function getPageWithSpace(pages) {
    const page = pages.findLast(({ records }) => records.size < RECORDS_PER_PAGE);
    if (page) return page;
    pages.push({ key: HISTORY_PAGE_PREFIX + createId(), records: new Map() });
    return pages.at(-1);
  }

  async function writeChangedPages() {
    for (const page of changedPages) {
      const { key, records } = page;
      if (records.size > 0) await userStorage.multiSet([[key, formatPage(records)]]);
      else await userStorage.multiRemove([key]);
      changedPages.delete(page);
    }
  }

  return {
    writeChangedPages,

    getAllKeys: () => runWithContents(({ pagesByRecordKey }) => [...pagesByRecordKey.keys()]),

    multiGet: (keys) =>
      runWithContents(({ pagesByRecordKey }) =>
        keys.map((key) => [key, pagesByRecordKey.get(key)?.records.get(key) ?? null]),
      ),

    multiSet: (pairs) =>
      runWithContents(({ pages, pagesByRecordKey }) => {
        for (const [key, text] of pairs) {
          const page = pagesByRecordKey.get(key) ?? getPageWithSpace(pages);
          page.records.set(key, text);
          pagesByRecordKey.set(key, page);
          changedPages.add(page);
        }
        return writeChangedPages();
      }),

    multiRemove: (keys) =>
      runWithContents(({ pagesByRecordKey }) => {
        for (const key of keys) {
          const page = pagesByRecordKey.get(key);
          if (!page) continue;
          page.records.delete(key);
          pagesByRecordKey.delete(key);
          changedPages.add(page);
        }
        return writeChangedPages();
      }),

    /** Removes the pages among userStorage's keys, without reading them. */
    async clear(keys) {
      await userStorage.multiRemove(filterKeys(keys, HISTORY_PAGE_PREFIX));
      changedPages.clear();
      contentsPromise = null;
    },
  };
}
