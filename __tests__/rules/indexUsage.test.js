import { FUNCTIONS_PROJECT_ID, WORKER_PROJECT_IDS } from '../support/jest/projectIds';
import { findMissingIndexes } from './support/indexes';

// The emulator enforces no index. `npm test` runs this file again after all other tests.
test('firestore.indexes.json covers every composite query that has run', async () => {
  const projectIds = [FUNCTIONS_PROJECT_ID, ...WORKER_PROJECT_IDS];

  const missingIndexes = await Promise.all(projectIds.map(findMissingIndexes));

  expect(missingIndexes.flat()).toEqual([]);
});
