import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField, doc, setDoc, updateDoc } from 'firebase/firestore';

import { displayNameSchema } from '../../functions/domain/schemas';
import { writeProfile } from '../../services/profileService';
import { createProfile, END_TIME } from './support/documents';
import { setUpRulesEnvironment } from './support/environment';

const { getFirestore, seedDocuments } = setUpRulesEnvironment();

function updateProfile(changes) {
  return updateDoc(doc(getFirestore('owner'), 'users/owner'), changes);
}

beforeAll(() => seedDocuments({ 'users/owner': createProfile() }));

test('allows the profile that the app creates', async () => {
  const changes = { displayName: 'Maya', email: null };

  await assertSucceeds(writeProfile(getFirestore('new-user'), 'new-user', changes));
});

test('denies a new profile with a role', async () => {
  const reference = doc(getFirestore('non-member'), 'users/non-member');

  await assertFails(setDoc(reference, createProfile({ role: 'coach' })));
});

test.each([
  ['accents', 'José Ñúñez'],
  ['2 CJK characters', '姚明'],
  ['30 CJK characters', '明'.repeat(30)],
  ['apostrophes', "De'Aaron O’Neal"],
  ['30 letters', 'a'.repeat(30)],
  ['2 emoji', '🏀🔥'],
  ['30 emoji', '🏀'.repeat(30)],
])('the app and the rules both accept a name of %s', async (description, displayName) => {
  expect(displayNameSchema.parse(displayName)).toBe(displayName);
  await assertSucceeds(updateProfile({ displayName }));
});

test.each([
  ['1 letter', 'a'],
  ['1 emoji', '🏀'],
  ['31 letters', 'a'.repeat(31)],
  ['31 emoji', '🏀'.repeat(31)],
  ['only spaces', '    '],
])('the app and the rules both refuse a name of %s', async (description, displayName) => {
  expect(displayNameSchema.safeParse(displayName).success).toBe(false);
  await assertFails(updateProfile({ displayName }));
});

test.each([
  ['a role', { role: 'coach' }],
  ['a paid feature', { isPremium: true }],
  ['a missing field', { email: deleteField() }],
  ['a displayName that is not a string', { displayName: 23 }],
  ['an email that is not a string', { email: ['maya@example.com'] }],
  ['an oversized email', { email: `${'a'.repeat(600)}@example.com` }],
  ['a shareFreeSessions that is not a boolean', { shareFreeSessions: 'true' }],
  ['a changed createdAt', { createdAt: END_TIME }],
])('denies an update with %s', async (description, changes) => {
  await assertFails(updateProfile(changes));
});
