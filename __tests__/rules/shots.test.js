import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDocs, setDoc, writeBatch } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { createSession, createShot } from './support/documents';
import { setUpRulesEnvironment } from './support/environment';

const { getFirestore, seedDocuments } = setUpRulesEnvironment();

function createShotReference(sessionId = 'practice') {
  return doc(getFirestore('owner'), 'sessions', sessionId, 'shots', randomUUID());
}

beforeAll(() => seedDocuments({ 'sessions/practice': createSession() }));

test.each([
  ['a single miss', { makes: 0 }],
  ['a set of 100', { mode: 'set', attempts: 100, makes: 100 }],
  ['a shot of a drill', { drillId: randomUUID() }],
])('allows %s', async (description, fields) => {
  await assertSucceeds(setDoc(createShotReference(), createShot(fields)));
});

test.each([
  ['an unknown field', { sessionId: 'practice' }],
  ['zone 0', { zoneId: 0 }],
  ['zone 15', { zoneId: 15 }],
  ['a fractional zone', { zoneId: 1.5 }],
  ['a numeric drillId', { drillId: 1 }],
  ['an unknown mode', { mode: 'auto' }],
  ['2 attempts in single mode', { attempts: 2 }],
  ['0 attempts', { mode: 'set', attempts: 0, makes: 0 }],
  ['101 attempts', { mode: 'set', attempts: 101 }],
  ['more makes than attempts', { mode: 'set', attempts: 10, makes: 12 }],
  ['a numeric loggedAt', { loggedAt: 1 }],
])('denies a shot with %s', async (description, fields) => {
  await assertFails(setDoc(createShotReference(), createShot(fields)));
});

test('allows a batch with more shots than the limit of 20 document lookups', async () => {
  const batch = writeBatch(getFirestore('owner'));
  for (let index = 0; index < 50; index += 1) batch.set(createShotReference(), createShot());

  await assertSucceeds(batch.commit());
});

test('denies a shot whose session does not exist', async () => {
  await assertFails(setDoc(createShotReference('missing'), createShot()));
});

test('denies a shot in the batch that deletes its session', async () => {
  const firestore = getFirestore('owner');
  const batch = writeBatch(firestore)
    .set(createShotReference(), createShot())
    .delete(doc(firestore, 'sessions/practice'));

  await assertFails(batch.commit());
});

test('denies reading the remaining shots of a deleted session', async () => {
  await seedDocuments({ 'sessions/deleted/shots/first': createShot() });

  await assertFails(getDocs(collection(getFirestore('coach'), 'sessions/deleted/shots')));
});
