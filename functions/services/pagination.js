import { deleteDocuments } from './writes.js';

/** Keeps each commit far below Firestore's request size limit. */
export const PAGE_SIZE = 300;

/** Calls processPage until it resolves to false, which means that no page remains. */
export async function processPages(processPage) {
  let hasNextPage = true;
  while (hasNextPage) hasNextPage = await processPage();
}

/** Limits query to one page of documents, without their fields. */
export function selectPage(query) {
  return query.select().limit(PAGE_SIZE);
}

export function isFullPage(snapshot) {
  return snapshot.size === PAGE_SIZE;
}

/** Deletes every document that matches query, after awaiting deleteChildren(reference) if given. */
export async function deleteMatchingDocuments(query, deleteChildren) {
  await processPages(async () => {
    const page = await selectPage(query).get();
    if (page.empty) return false;

    const references = page.docs.map(({ ref }) => ref);
    if (deleteChildren) await Promise.all(references.map(deleteChildren));
    await deleteDocuments(query.firestore, references);
    return isFullPage(page);
  });
}
