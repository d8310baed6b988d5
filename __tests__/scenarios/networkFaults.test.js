import { createAccount, createStoredSession } from '../support/fixtures';
import { createPhone, launchPhone } from '../support/phone';
import { finishAndReturnHome, finishSession, logShots } from '../support/steps/liveSession';
import { startEmulatorProxy } from '../support/sync/emulatorProxy';
import { denyUpload, expectServerSessions, readServerTotals } from '../support/sync/serverSessions';
import { readLiveSessionId } from '../support/sync/storedRecords';
import { waitUntil } from '../support/waitUntil';

const TOTALS = { attempts: 2, makes: 1 };
const CACHED_ROW = /^Free session, .*5 of 10/;

describe.each([
  ['refuses connections', 'refuseConnections'],
  ['drops packets silently', 'dropPackets'],
])('a launch on a network that %s', (description, faultName) => {
  let account;
  let proxy;
  let phone;

  beforeEach(async () => {
    account = await createAccount();
    await createStoredSession(account);
    proxy = await startEmulatorProxy();
    phone = createPhone(account, proxy.hosts);
    await phone.launch();
    await phone.findByLabelText(CACHED_ROW);
    await phone.kill();
    proxy[faultName]();
    await phone.launch();
  });

  // A Firebase client cannot close while Auth waits for a response.
  afterEach(() => proxy.refuseConnections());

  test('opens straight on Home, from the cache', async () => {
    expect(phone.getByLabelText('Start Free Session')).toBeEnabled();
    expect(await phone.findByLabelText(CACHED_ROW)).toBeOnTheScreen();
  });

  test('uploads a new session after a reconnect, with no user action', async () => {
    await phone.press('Start Free Session');
    await logShots(phone, 11, ['Make', 'Miss']);
    const sessionId = await readLiveSessionId(phone, account);
    await finishSession(phone);

    phone.network.setConnected(false);
    proxy.restoreConnections();
    phone.network.setConnected(true);

    await waitUntil(async () => {
      const serverTotals = await readServerTotals(account);
      expect(serverTotals[sessionId]).toEqual({ session: TOTALS, shots: TOTALS });
    });
  });
});

test('a rejected session stays visible, and Retry uploads it', async () => {
  const account = await createAccount();
  const phone = await launchPhone(account);
  await phone.press('Start Free Session');
  await logShots(phone, 11, ['Make', 'Miss']);
  const sessionId = await readLiveSessionId(phone, account);
  const allowUpload = await denyUpload(account, sessionId);
  await finishAndReturnHome(phone);
  await phone.press(/^Free session, .*1 of 2.*, Not uploaded$/);
  await allowUpload();

  await phone.press('Retry');

  expect(await phone.findByText('Synced')).toBeOnTheScreen();
  await expectServerSessions(account, { [sessionId]: TOTALS });
});
