import { GrpcStatus } from 'firebase-admin/firestore';

const CLOSED_TRANSACTION_MESSAGE = 'Transaction is invalid or closed';

/**
 * Makes firestore retry a transaction that the emulator closed during a lock conflict. The Admin SDK
 * retries Firestore's "transaction has expired" error, but does not recognize the emulator's message.
 */
export function retryClosedTransactions(firestore) {
  const runTransaction = firestore.runTransaction.bind(firestore);

  firestore.runTransaction = (updateFunction, options) =>
    runTransaction(async (transaction) => {
      try {
        return await updateFunction(transaction);
      } catch (error) {
        if (error.message.includes(CLOSED_TRANSACTION_MESSAGE)) error.code = GrpcStatus.ABORTED;
        throw error;
      }
    }, options);
}
