import { assertFails } from '@firebase/rules-unit-testing';
import { doc, setDoc } from 'firebase/firestore';

import { createSession } from './support/documents';
import { setUpRulesEnvironment } from './support/environment';

const { getFirestore, seedDocuments } = setUpRulesEnvironment();

function reserveSessionId(callerId, sessionId, fields = { userId: callerId }) {
  return setDoc(doc(getFirestore(callerId), 'sessionOwners', sessionId), fields);
}

beforeAll(() =>
  seedDocuments({
    'sessions/practice': createSession(),
    'sessionOwners/deleted': { userId: 'owner' },
  }),
);

test('denies another user the id of a deleted session whose shots remain', async () => {
  const reference = doc(getFirestore('coach'), 'sessions/deleted');

  await assertFails(setDoc(reference, createSession({ userId: 'coach' })));
});

test.each([
  ["another user's session", 'practice'],
  ["another user's deleted session", 'deleted'],
  ['a session that never existed', 'missing'],
])('denies reserving the id of %s', async (description, sessionId) => {
  await assertFails(reserveSessionId('coach', sessionId));
});

test.each([
  ['another userId', { userId: 'coach' }],
  ['an unknown field', { userId: 'owner', note: 'text' }],
])('denies a reservation with %s', async (description, fields) => {
  await assertFails(reserveSessionId('owner', 'practice', fields));
});
