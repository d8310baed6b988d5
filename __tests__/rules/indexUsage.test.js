import { availableParallelism } from 'node:os';

import { FUNCTIONS_PROJECT_ID, getWorkerProjectId } from '../support/jest/projectIds';
import { findMissingIndexes } from './support/indexes';

// The emulator enforces no index. `npm test` runs this file again after all other tests.
test('firestore.indexes.json covers every composite query that has run', async () => {
  const workerIds = Array.from({ length: availableParallelism() }, (_, index) => index + 1);
  const projectIds = [FUNCTIONS_PROJECT_ID, ...workerIds.map(getWorkerProjectId)];

  const missingIndexes = await Promise.all(projectIds.map(findMissingIndexes));

  expect(missingIndexes.flat()).toEqual([]);
});
