import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';

import { convertDocument } from '../firestoreListeners';

export const DOWNLOAD_PAGE_SIZE = 300;

// A server timestamp is taken before its write commits, so a page can miss a write that is slightly
// older than its last record. Each download therefore reads the end of the previous one again.
const MAX_OVERLAP_COUNT = 6;
const MAX_OVERLAP_SECONDS = 60;

const FEEDS = {
  sessions: {
    timeField: 'updatedAt',
    createQuery: ({ firestore, userId }) =>
      query(collection(firestore, 'sessions'), where('userId', '==', userId)),
  },
  tombstones: {
    timeField: 'deletedAt',
    createQuery: ({ firestore, userId }) =>
      collection(firestore, 'users', userId, 'deletedSessions'),
  },
};

export const FEED_NAMES = Object.keys(FEEDS);

function queryChanges(context, feedName, cursor) {
  const { timeField, createQuery } = FEEDS[feedName];
  const orderedQuery = query(createQuery(context), orderBy(timeField), orderBy(documentId()));
  if (!cursor) return orderedQuery;
  const time = new Timestamp(cursor.seconds, cursor.nanoseconds);
  return query(orderedQuery, startAfter(time, cursor.id));
}

function createCursor(feedName, snapshot) {
  const { seconds, nanoseconds } = snapshot.get(FEEDS[feedName].timeField);
  return { seconds, nanoseconds, id: snapshot.id };
}

function isConfirmed(snapshot) {
  return !snapshot.metadata.hasPendingWrites;
}

function findResumeCursor(cursors) {
  return cursors.findLast(
    (cursor, index) =>
      index < cursors.length - MAX_OVERLAP_COUNT ||
      cursor.seconds < cursors.at(-1).seconds - MAX_OVERLAP_SECONDS,
  );
}

/**
 * Resolves to the page after cursor, as `{ records, hasMore, endCursor, resumeCursor }`. Rejects when
 * offline. The next page starts at endCursor, and a later download at resumeCursor, if there is one.
 */
export async function fetchChanges(context, feedName, cursor) {
  const pageQuery = query(queryChanges(context, feedName, cursor), limit(DOWNLOAD_PAGE_SIZE));
  const page = await getDocsFromServer(pageQuery);
  const snapshots = page.docs.filter(isConfirmed);
  const cursors = snapshots.map((snapshot) => createCursor(feedName, snapshot));
  return {
    records: snapshots.map(convertDocument),
    hasMore: page.size === DOWNLOAD_PAGE_SIZE,
    endCursor: cursors.at(-1) ?? cursor,
    resumeCursor: findResumeCursor(cursors),
  };
}

/** Resolves to the session if its Finish has reached the server, or else null. Rejects when offline. */
export async function fetchUploadedSession({ firestore }, sessionId) {
  const reference = doc(firestore, 'sessions', sessionId);
  const snapshot = await getDocFromServer(reference);
  if (!snapshot.exists() || snapshot.get('endedAt') === null) return null;

  // A checkpoint that another device kept has an endedAt too, but no shots.
  const shots = await getDocsFromServer(query(collection(reference, 'shots'), limit(1)));
  return shots.empty ? null : convertDocument(snapshot);
}

/** Passes the records that change after cursor to onRecords. Returns an unsubscribe function. */
export function subscribeToChanges(context, feedName, cursor, { onRecords, onError }) {
  return onSnapshot(
    queryChanges(context, feedName, cursor),
    { includeMetadataChanges: true },
    (querySnapshot) => {
      const snapshots = querySnapshot
        .docChanges({ includeMetadataChanges: true })
        .filter((change) => change.type !== 'removed')
        .map((change) => change.doc);
      onRecords(snapshots.filter(isConfirmed).map(convertDocument));
    },
    onError,
  );
}
