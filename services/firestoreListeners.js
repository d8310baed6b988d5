import { onSnapshot, Timestamp } from 'firebase/firestore';

/** Converts a document snapshot to a serializable record, with times in epoch milliseconds. */
export function convertDocument(snapshot) {
  const record = { id: snapshot.id };
  for (const [field, value] of Object.entries(snapshot.data())) {
    record[field] = value instanceof Timestamp ? value.toMillis() : value;
  }
  return record;
}

// Offline, Firestore raises no error: it reports empty results with metadata.fromCache set.
// Only snapshots that the server has confirmed therefore reach onData.
function subscribeToServerSnapshots(reference, convertSnapshot, { onData, onStale, onError }) {
  let isFirstSnapshot = true;
  return onSnapshot(
    reference,
    { includeMetadataChanges: true },
    (snapshot) => {
      // A connected query also starts from the cache when other listeners hold some of its documents.
      const isPartialResult = isFirstSnapshot && snapshot.metadata.fromCache && snapshot.size > 0;
      isFirstSnapshot = false;
      if (isPartialResult) return;

      if (snapshot.metadata.fromCache) onStale();
      else if (!snapshot.metadata.hasPendingWrites) onData(convertSnapshot(snapshot));
    },
    onError,
  );
}

/** Passes the record, or null if it does not exist, to observer.onData. Returns an unsubscribe function. */
export function subscribeToDocument(reference, observer) {
  const convertSnapshot = (snapshot) => (snapshot.exists() ? convertDocument(snapshot) : null);
  return subscribeToServerSnapshots(reference, convertSnapshot, observer);
}

/** Passes the matching records to observer.onData. Returns an unsubscribe function. */
export function subscribeToQuery(query, observer) {
  const convertSnapshot = (snapshot) => snapshot.docs.map(convertDocument);
  return subscribeToServerSnapshots(query, convertSnapshot, observer);
}
