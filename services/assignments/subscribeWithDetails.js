import { subscribeToQuery } from '../firestoreListeners';

/**
 * Like subscribeToQuery, but adds the fields that fetchDetails(record) resolves to. fetchDetails
 * runs once for each record id, so a later change of the record costs one read.
 */
export function subscribeWithDetails(query, fetchDetails, observer) {
  const detailsById = new Map();
  // A fetch that a newer listener event has superseded must not reach observer.
  let latestEventId = 0;

  async function addDetails(record) {
    if (!detailsById.has(record.id)) detailsById.set(record.id, fetchDetails(record));
    return { ...record, ...(await detailsById.get(record.id)) };
  }

  const unsubscribe = subscribeToQuery(query, {
    onData(records) {
      latestEventId += 1;
      const eventId = latestEventId;
      Promise.all(records.map(addDetails)).then(
        (detailedRecords) => {
          if (eventId === latestEventId) observer.onData(detailedRecords);
        },
        (error) => {
          if (eventId === latestEventId) observer.onError(error);
          detailsById.clear();
        },
      );
    },
    onStale() {
      latestEventId += 1;
      observer.onStale();
    },
    onError(error) {
      latestEventId += 1;
      observer.onError(error);
    },
  });

  return () => {
    latestEventId += 1;
    unsubscribe();
  };
}
