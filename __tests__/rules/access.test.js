import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  where,
} from 'firebase/firestore';

import { ACCESS_TABLE } from './support/accessTable';
import { START_TIME, TEAM_DOCUMENTS } from './support/documents';
import { setUpRulesEnvironment } from './support/environment';

const USER_IDS = ['owner', 'coach', 'teammate', 'other-coach', 'former-coach', 'non-member'];
const SIGNED_OUT = null;

const { getFirestore, seedDocuments } = setUpRulesEnvironment();

function listDocuments(firestore, path, filters) {
  const parent = collection(firestore, doc(firestore, path).parent.path);
  return getDocsFromServer(query(parent, ...filters.map((filter) => where(...filter))));
}

/** Each returns the requests that perform the operation. */
const OPERATIONS = {
  get: (firestore, { path }) => [getDocFromServer(doc(firestore, path))],
  list: (firestore, { path, queries = [[]] }) =>
    queries.map((filters) => listDocuments(firestore, path, filters)),
  create: (firestore, { path, fields }) => [setDoc(doc(firestore, path), fields)],
  update: (firestore, { path, fields }) => [setDoc(doc(firestore, path), fields)],
  delete: (firestore, { path }) => [deleteDoc(doc(firestore, path))],
};

async function isRequestAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

async function findAllowedUserIds(row, operation, userIds) {
  const resetDocument = () =>
    seedDocuments({ [row.path]: operation === 'create' ? null : row.fields });

  await resetDocument();
  const allowedUserIds = [];
  for (const userId of userIds) {
    const requests = OPERATIONS[operation](getFirestore(userId), row);
    const results = await Promise.all(requests.map(isRequestAllowed));
    if (results.includes(true)) {
      allowedUserIds.push(userId);
      await resetDocument();
    }
  }
  return allowedUserIds;
}

function seedDeletionMarkers(marker) {
  const entries = USER_IDS.map((userId) => [`deletedAccounts/${userId}`, marker]);
  return seedDocuments(Object.fromEntries(entries));
}

describe.each(ACCESS_TABLE)('$name', (row) => {
  const cases = Object.keys(OPERATIONS).map((operation) => [
    operation,
    row.allowed[operation] ?? [],
  ]);

  beforeAll(() => seedDocuments({ ...TEAM_DOCUMENTS, ...row.relatedDocuments }));
  afterAll(() => seedDocuments({ [row.path]: null }));

  test.each(cases)('allows %s to exactly %j', async (operation, expectedUserIds) => {
    const userIds = [...USER_IDS, SIGNED_OUT];

    expect(await findAllowedUserIds(row, operation, userIds)).toEqual(expectedUserIds);
  });
});

describe('a deleted account', () => {
  const cases = ACCESS_TABLE.flatMap((row) =>
    Object.keys(row.allowed).map((operation) => [operation, row.name, row]),
  );

  beforeAll(() => seedDeletionMarkers({ deletedAt: START_TIME }));
  afterAll(() => seedDeletionMarkers(null));

  test.each(cases)('can no longer %s %s', async (operation, name, row) => {
    await seedDocuments({ ...TEAM_DOCUMENTS, ...row.relatedDocuments });

    expect(await findAllowedUserIds(row, operation, row.allowed[operation])).toEqual([]);
  });
});
