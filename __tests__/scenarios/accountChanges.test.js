import { setAuthUserDisabled } from '../support/admin';
import { createAccount } from '../support/fixtures';
import { launchPhone } from '../support/phone';
import { finishAndReturnHome, finishSession, logShots } from '../support/steps/liveSession';
import { expectServerSessions } from '../support/sync/serverSessions';
import { readLiveSessionId } from '../support/sync/storedRecords';
import { waitUntil } from '../support/waitUntil';

const TOTALS = { attempts: 2, makes: 1 };

let account;
let phone;
let sessionId;

async function signInAs({ identity }) {
  phone.signInProvider.identity = identity;
  await phone.press('Sign in');
}

async function pressSignOut(confirmLabel) {
  await phone.openTab('Settings');
  await phone.press('Sign out');
  await phone.press(confirmLabel);
}

beforeEach(async () => {
  account = await createAccount();
  phone = await launchPhone(account);
  await phone.press('Start Free Session');
  await logShots(phone, 11, ['Make', 'Miss']);
  sessionId = await readLiveSessionId(phone, account);
});

test('the live session survives when the sign-in expires', async () => {
  const user = phone.dependencies.firebase.auth.currentUser;
  await setAuthUserDisabled(account.id, true);
  await expect(user.getIdToken(true)).rejects.toMatchObject({ code: 'auth/user-disabled' });
  await setAuthUserDisabled(account.id, false);

  await signInAs(account);

  await finishSession(phone);
  await waitUntil(() => expectServerSessions(account, { [sessionId]: TOTALS }));
});

describe('after a sign-out with an upload pending', () => {
  let otherAccount;

  beforeEach(async () => {
    otherAccount = await createAccount({ displayName: 'Theo Park' });
    await phone.setFirestoreReachable(false);
    await finishAndReturnHome(phone);
    await pressSignOut('Sign out anyway');
    await phone.findByText('Sign in');
    await phone.setFirestoreReachable(true);
    await signInAs(otherAccount);
  });

  test('a second account neither sees nor uploads the session', async () => {
    expect(await phone.findByText('No shots yet — start your first session')).toBeOnTheScreen();
    await expectServerSessions(otherAccount, {});
    await expectServerSessions(account, {});
  });

  test('the session uploads when its own account returns', async () => {
    await pressSignOut('Sign out now');

    await signInAs(account);

    await waitUntil(() => expectServerSessions(account, { [sessionId]: TOTALS }));
  });
});
