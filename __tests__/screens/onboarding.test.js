import { readDocument } from '../support/admin';
import { createIdentity } from '../support/firebaseClient';
import { createAccount } from '../support/fixtures';
import { createPhone, launchPhone } from '../support/phone';

const EMAIL_LABEL = 'Contact e-mail (optional)';

async function submitProfile({ displayName = 'Maya O.', email = '' }) {
  const account = await createAccount({ hasProfile: false });
  const phone = await launchPhone(account);
  await phone.typeText('Display name', displayName);
  await phone.typeText(EMAIL_LABEL, email);
  await phone.press('Continue');

  async function readSavedProfile() {
    await phone.findByLabelText('Start Free Session');
    return readDocument(`users/${account.id}`);
  }
  return { phone, readSavedProfile };
}

describe('Sign In', () => {
  test('stays open with its message when the provider refuses', async () => {
    const phone = await launchPhone();
    phone.signInProvider.getCredential.mockRejectedValueOnce(new Error('The user canceled'));

    await phone.press('Sign in');

    expect(await phone.findByText('Sign-in failed, try again')).toBeOnTheScreen();
    expect(phone.getByLabelText('Sign in')).toBeEnabled();
  });

  test('opens Privacy while signed out', async () => {
    const phone = await launchPhone();

    await phone.press('Privacy');

    expect(await phone.findByText('Who sees what')).toBeOnTheScreen();
  });

  test('does not mistake an unreachable profile for a missing one', async () => {
    const phone = createPhone(await createAccount());
    await phone.setFirestoreReachable(false);

    await phone.launch();

    expect(await phone.findByText("You're offline")).toBeOnTheScreen();
    expect(phone.queryByLabelText('Display name')).not.toBeOnTheScreen();
  });

  test('can be undone while the profile cannot load', async () => {
    const phone = createPhone(await createAccount());
    await phone.goOffline();
    await phone.launch();

    await phone.press('Sign out');
    await phone.press('Sign out now');

    expect(await phone.findByLabelText('Sign in')).toBeOnTheScreen();
  });
});

describe('Profile Setup', () => {
  test("prefills the provider's name and e-mail", async () => {
    const phone = await launchPhone();
    const identity = createIdentity('Maya Okafor');
    phone.signInProvider.identity = identity;

    await phone.press('Sign in');

    expect(await phone.findByLabelText('Display name')).toHaveDisplayValue('Maya Okafor');
    expect(phone.getByLabelText(EMAIL_LABEL)).toHaveDisplayValue(identity.email);
  });

  test.each([
    ['accents and apostrophes', "  Zoë D'Arcy O’Neal ", "Zoë D'Arcy O’Neal"],
    ['30 decomposed accents', 'e\u0301'.repeat(30), 'é'.repeat(30)],
    ['2 CJK characters', '姚明', '姚明'],
    ['30 emoji', '🏀'.repeat(30), '🏀'.repeat(30)],
  ])('saves a name with %s', async (description, displayName, expectedName) => {
    const { readSavedProfile } = await submitProfile({ displayName });

    expect(await readSavedProfile()).toMatchObject({ displayName: expectedName, email: null });
  });

  test.each([
    ['only spaces', '    ', 'Enter a display name'],
    ['1 emoji', '🏀', 'Use at least 2 characters'],
    ['31 emoji', '🏀'.repeat(31), 'Use at most 30 characters'],
  ])('refuses a name of %s and keeps it', async (description, displayName, expectedMessage) => {
    const { phone } = await submitProfile({ displayName });

    expect(await phone.findByText(expectedMessage)).toBeOnTheScreen();
    expect(phone.getByLabelText('Display name')).toHaveProp('value', displayName);
  });

  test('refuses a malformed e-mail address', async () => {
    const { phone } = await submitProfile({ email: 'maya@example' });

    expect(await phone.findByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  });
});
