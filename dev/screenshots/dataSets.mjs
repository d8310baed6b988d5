import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

import { firestore } from '../seed/admin.mjs';
import { seedExtremeData } from '../seed/extremeData.mjs';
import { Seeder } from '../seed/Seeder.mjs';
import { seedStandardData } from '../seed/standardData.mjs';

const SEED_DIRECTORY = new URL('../seed/', import.meta.url);
const SEED_FUNCTIONS_BY_ACCOUNT = {
  player: seedStandardData,
  coach: seedStandardData,
  playerCoach: seedStandardData,
  extremePlayer: seedExtremeData,
  extremeCoach: seedExtremeData,
};

function hashSeedSource() {
  const hash = createHash('sha256');
  for (const fileName of readdirSync(SEED_DIRECTORY)) {
    hash.update(readFileSync(new URL(fileName, SEED_DIRECTORY)));
  }
  return hash.digest('hex');
}

const seedSourceHash = hashSeedSource();
const dataSetPromises = new Map();

/** While the emulators keep running, later runs on the same day reuse a stored data set. */
async function readOrSeedDataSet(seedData) {
  const seeder = new Seeder();
  const key = [seedData.name, seeder.getDate(0), seedSourceHash].join('-');
  const stored = await firestore.doc(`screenshotDataSets/${key}`).get();
  if (stored.exists) return stored.data();

  const dataSet = { ...(await seedData(seeder)), seededAt: seeder.now };
  await stored.ref.set(dataSet);
  return dataSet;
}

/** Resolves to the data set that holds accountName, with the time when it was seeded as seededAt. */
export function loadDataSet(accountName) {
  const seedData = SEED_FUNCTIONS_BY_ACCOUNT[accountName];
  if (!seedData) {
    const accountNames = Object.keys(SEED_FUNCTIONS_BY_ACCOUNT).join(', ');
    throw new Error(`accountName "${accountName}" is not one of ${accountNames}`);
  }
  if (!dataSetPromises.has(seedData)) dataSetPromises.set(seedData, readOrSeedDataSet(seedData));
  return dataSetPromises.get(seedData);
}
