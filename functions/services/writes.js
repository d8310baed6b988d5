// Each is a transaction, because the SDK repeats one after any transient error, and a batch or a
// single write only after some.

export function setDocument(firestore, reference, fields) {
  return firestore.runTransaction(async (transaction) => {
    transaction.set(reference, fields);
  });
}

export function deleteDocuments(firestore, references) {
  return firestore.runTransaction(async (transaction) => {
    references.forEach((reference) => transaction.delete(reference));
  });
}
