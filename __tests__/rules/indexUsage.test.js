import { findMissingIndexes } from './support/indexes';

// The emulator enforces no index. `npm test` runs this file again after all other tests.
test('firestore.indexes.json covers every composite query that has run', async () => {
  expect(await findMissingIndexes(process.env.GCLOUD_PROJECT)).toEqual([]);
});
