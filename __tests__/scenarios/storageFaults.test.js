import { createAccount, createStoredSession } from '../support/fixtures';
import { launchPhone } from '../support/phone';
import { finishSession, getSessionTotal, logShots } from '../support/steps/liveSession';
import { waitForStorage } from '../support/sync/localStore';
import { readServerTotals } from '../support/sync/serverSessions';
import { CORRUPT_TEXT, corruptRecord, fillStorage } from '../support/sync/storageFaults';
import { waitUntil } from '../support/waitUntil';

let account;

beforeEach(async () => {
  account = await createAccount();
});

test('a kill after an entry reopens into the whole live session', async () => {
  const phone = await launchPhone(account);
  await phone.press('Start Free Session');
  await logShots(phone, 11, ['Make', 'Miss', 'Make']);
  await waitForStorage();

  await phone.relaunch();

  await phone.press('Make');
  expect(getSessionTotal(phone)).toBe('3 of 4, 75.0%');
});

test('on full storage the user is told, and the live session still uploads', async () => {
  const phone = await launchPhone(account);
  fillStorage(phone.storage);

  await phone.press('Start Free Session');
  await logShots(phone, 11, ['Make', 'Miss']);
  expect(await phone.findByText('Storage full')).toBeOnTheScreen();
  await finishSession(phone);

  const totals = { attempts: 2, makes: 1 };
  await waitUntil(async () => {
    const serverTotals = await readServerTotals(account);
    expect(Object.values(serverTotals)).toEqual([{ session: totals, shots: totals }]);
  });
});

test('with one corrupt record the user is told, and the others open offline', async () => {
  const { id } = await createStoredSession(account, {
    zoneTotals: { 4: { attempts: 7, makes: 1 } },
  });
  await createStoredSession(account);
  const phone = await launchPhone(account);
  await phone.findByLabelText(/^Free session, .*1 of 7/);
  await phone.kill();
  await phone.goOffline();
  corruptRecord({ storage: phone.storage, userId: account.id }, `session:${id}`);

  await phone.launch();

  expect(await phone.findByText(/^A record on this phone is damaged/)).toBeOnTheScreen();
  expect(await phone.findByLabelText(/^Free session, .*5 of 10/)).toBeOnTheScreen();
  expect([...phone.storage.items.values()]).toContain(CORRUPT_TEXT);
});
