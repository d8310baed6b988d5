import { GrpcStatus, v1 } from 'firebase-admin/firestore';

import { testTeardown } from '../../support/teardown';
import { firestore } from './database';

/**
 * Calls operation with its first transaction or batch failing, then its second, and so on, until it
 * finishes. Resolves to the number of interrupted calls.
 */
export async function repeatWithInterruptions(operation) {
  const interruption = new Error('Injected interruption');
  const createBatch = firestore.batch.bind(firestore);

  for (let interruptionCount = 0; ; interruptionCount += 1) {
    const batchSpy = jest.spyOn(firestore, 'batch').mockImplementation(() => {
      if (batchSpy.mock.calls.length > interruptionCount) throw interruption;
      return createBatch();
    });
    try {
      await operation();
      return interruptionCount;
    } catch (error) {
      if (error !== interruption) throw error;
    } finally {
      batchSpy.mockRestore();
    }
  }
}

/** For the rest of the test, the next commit and every second one after it succeed but report an error. */
export function failCommitResponses() {
  const { prototype } = v1.FirestoreClient;
  const { commit } = prototype;
  const commitSpy = jest.spyOn(prototype, 'commit');
  testTeardown.addCallback(() => commitSpy.mockRestore());

  commitSpy.mockImplementation(async function (...values) {
    const response = await commit.apply(this, values);
    if (commitSpy.mock.calls.length % 2 === 0) return response;
    throw Object.assign(new Error('Injected commit error'), { code: GrpcStatus.UNKNOWN });
  });
}
