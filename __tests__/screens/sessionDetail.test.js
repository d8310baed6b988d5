import { serverTimestamp } from 'firebase/firestore/lite';

import { deleteDocument, readDocument, writeDocument } from '../support/admin';
import { createAccount, createStoredSession } from '../support/fixtures';
import { launchPhone } from '../support/phone';
import { finishAndReturnHome, logShots } from '../support/steps/liveSession';
import { denyUpload } from '../support/sync/serverSessions';
import { readLiveSessionId } from '../support/sync/storedRecords';
import { waitUntil } from '../support/waitUntil';

const SESSION_ROW = /^Free session, /;

async function openStoredSession(sessionFields) {
  const account = await createAccount();
  const session = await createStoredSession(account, sessionFields);
  const phone = await launchPhone(account);
  await phone.openTab('History');
  await phone.press(SESSION_ROW);
  return { account, session, phone };
}

test("lists each zone's counts", async () => {
  const { phone } = await openStoredSession({
    zoneTotals: { 2: { attempts: 80, makes: 23 }, 13: { attempts: 4, makes: 0 } },
  });

  expect(phone.getByLabelText('Zone 2, Paint, 23 of 80, 28.8%')).toBeOnTheScreen();
  expect(phone.getByLabelText('Zone 13, Right corner 3, 0 of 4, 0.0%')).toBeOnTheScreen();
});

test('deletes the session after a confirmation that names its shots', async () => {
  const { phone, session } = await openStoredSession();

  await phone.press('Delete session');
  await phone.findByText(/removes its 10 shots/);
  await phone.press('Delete');

  expect(await phone.findByText('No sessions yet')).toBeOnTheScreen();
  await waitUntil(async () => (await readDocument(`sessions/${session.id}`)) === null);
});

test('finishes an unfinished session that the user keeps', async () => {
  const { phone, session } = await openStoredSession({ endedAt: null });

  await phone.press('Keep session');
  await phone.findByText('Synced');

  const { endedAt } = await readDocument(`sessions/${session.id}`);
  expect(endedAt).toBeCloseTo(session.updatedAt, -1);
});

test('says so when another device deletes the open session', async () => {
  const { phone, account, session } = await openStoredSession();
  await deleteDocument(`sessions/${session.id}`);
  await writeDocument(`users/${account.id}/deletedSessions/${session.id}`, {
    deletedAt: serverTimestamp(),
  });

  phone.appState.setState('active');

  expect(await phone.findByText('This session was deleted')).toBeOnTheScreen();
});

test('uploads a rejected session on Retry', async () => {
  const account = await createAccount();
  const phone = await launchPhone(account);
  await phone.press('Start Free Session');
  await logShots(phone, 11, ['Make']);
  const allowUpload = await denyUpload(account, await readLiveSessionId(phone, account));
  await finishAndReturnHome(phone);
  await phone.press(SESSION_ROW);
  await phone.findByText('Not uploaded');
  await allowUpload();

  await phone.press('Retry');

  expect(await phone.findByText('Synced')).toBeOnTheScreen();
});
