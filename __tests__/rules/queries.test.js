import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

import { START_TIME, TEAM_DOCUMENTS } from './support/documents';
import { setUpRulesEnvironment } from './support/environment';

const BY_OWNER = where('userId', '==', 'owner');
const BY_TEAM = where('teamId', '==', 'hawks');
const BY_ASSIGNMENT = where('assignmentId', '==', 'corners');
const FREE = where('teamId', '==', null);
const ACTIVE = where('status', '==', 'active');
const PENDING = where('state', 'in', ['notStarted', 'inProgress']);
const DUE = where('dueDate', '>=', '2026-03-01');
const RECENT = [where('startedAt', '>=', START_TIME), orderBy('startedAt', 'desc'), limit(20)];

const { getFirestore, seedDocuments } = setUpRulesEnvironment();

function createPageConstraints(field) {
  return [orderBy(field), orderBy(documentId()), startAfter(START_TIME, 'cursor'), limit(100)];
}

function runQuery(userId, path, constraints) {
  return getDocsFromServer(query(collection(getFirestore(userId), path), ...constraints));
}

beforeAll(() => seedDocuments(TEAM_DOCUMENTS));

test.each([
  ['a page of sessions', 'sessions', [BY_OWNER, ...createPageConstraints('updatedAt')]],
  ['a page of tombstones', 'users/owner/deletedSessions', createPageConstraints('deletedAt')],
  ['active memberships', 'memberships', [BY_OWNER, ACTIVE]],
  ['pending progress', 'progress', [BY_OWNER, PENDING, DUE]],
  [
    'completed progress',
    'progress',
    [BY_OWNER, where('state', '==', 'completed'), orderBy('completedAt', 'desc')],
  ],
])('allows a player to query %s', async (description, path, constraints) => {
  await assertSucceeds(runQuery('owner', path, constraints));
});

test.each([
  ['the roster', 'memberships', [BY_TEAM, ACTIVE, where('role', '==', 'player')]],
  ["a player's recent assigned sessions", 'sessions', [BY_OWNER, BY_TEAM, ...RECENT]],
  ["a player's recent free sessions", 'sessions', [BY_OWNER, FREE, ...RECENT]],
  ["an assignment's progress", 'progress', [BY_TEAM, BY_ASSIGNMENT]],
  ['pending progress by due date', 'progress', [BY_TEAM, PENDING, DUE]],
  ['assignments by due date', 'assignments', [BY_TEAM, DUE]],
  ['the newest assignments', 'assignments', [BY_TEAM, orderBy('createdAt', 'desc')]],
  ['the feed', 'teams/hawks/events', [orderBy('createdAt', 'desc'), limit(50)]],
])('allows a coach to query %s', async (description, path, constraints) => {
  await assertSucceeds(runQuery('coach', path, constraints));
});

test.each([
  ["a player's sessions from all teams", 'sessions', [BY_OWNER]],
  ["the team's sessions, which include those of former players", 'sessions', [BY_TEAM]],
  ["every user's free sessions", 'sessions', [FREE]],
  ["a player's memberships in all teams", 'memberships', [BY_OWNER]],
  ["a player's progress in all teams", 'progress', [BY_OWNER]],
  ['profiles by e-mail address', 'users', [where('email', '==', 'maya@example.com')]],
])('denies a coach a query for %s', async (description, path, constraints) => {
  await assertFails(runQuery('coach', path, constraints));
});

test.each(['shots', 'events', 'coaches', 'deletedSessions'])(
  'denies a collection group query on %s',
  async (collectionId) => {
    await assertFails(getDocsFromServer(collectionGroup(getFirestore('coach'), collectionId)));
  },
);

describe.each(['teams', 'assignments', 'sessions'])('a missing document in %s', (path) => {
  test('is reported as missing to a signed-in user', async () => {
    const snapshot = await getDocFromServer(doc(getFirestore('coach'), path, 'missing'));

    expect(snapshot.exists()).toBe(false);
  });

  test('is denied to a signed-out user', async () => {
    await assertFails(getDocFromServer(doc(getFirestore(null), path, 'missing')));
  });
});

test.each(['users/missing', 'memberships/bears_owner', 'progress/missing_owner'])(
  'does not reveal that %s is missing',
  async (path) => {
    await assertFails(getDocFromServer(doc(getFirestore('non-member'), path)));
  },
);
