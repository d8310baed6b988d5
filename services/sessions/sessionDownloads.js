import {
  collection,
  documentId,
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

/** Resolves to `{ records, cursor, hasMore }` for the page after cursor. Rejects when offline. */
export async function fetchChanges(context, feedName, cursor) {
  const pageQuery = query(queryChanges(context, feedName, cursor), limit(DOWNLOAD_PAGE_SIZE));
  const page = await getDocsFromServer(pageQuery);
  const snapshots = page.docs.filter(isConfirmed);
  return {
    records: snapshots.map(convertDocument),
    cursor: snapshots.length > 0 ? createCursor(feedName, snapshots.at(-1)) : cursor,
    hasMore: page.size === DOWNLOAD_PAGE_SIZE,
  };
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
