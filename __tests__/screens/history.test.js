import { fireEvent, getDefaultNormalizer } from '@testing-library/react-native';
import Papa from 'papaparse';

import { filterKeys, getKeyId, QUEUE_PREFIX } from '../../services/sessions/storageKeys';
import { createUserStorage } from '../../services/userStorage';
import { applyRemoteSessions } from '../../store/sync/remoteChanges';
import { MINUTE_MS } from '../../utils/dates';
import { readDocument } from '../support/admin';
import { createAccount, createDrill } from '../support/fixtures';
import { createPhone } from '../support/phone';
import { createSessionOnDate, launchOnTab } from '../support/sessionHistory';
import { waitForCompleteHistory } from '../support/steps/history';
import { finishAndReturnHome, logShots } from '../support/steps/liveSession';
import { createRemoteSession } from '../support/sync/downloadedSessions';
import { createLocalStore } from '../support/sync/localStore';
import { denyUpload } from '../support/sync/serverSessions';
import { waitUntil } from '../support/waitUntil';

const SESSION_ROW_LABEL = /^Free session, /;
const ROW_HEIGHT = 72;
const VIEWPORT = { width: 430, height: 790 };

async function logSessionAndOpenHistory(phone) {
  await phone.press('Start Free Session');
  await logShots(phone, 11, ['Make']);
  await finishAndReturnHome(phone);
  await phone.openTab('History');
}

async function waitForQueuedSessionId(phone, player) {
  const userStorage = createUserStorage(phone.storage, player.id);
  const findQueueKey = async () =>
    filterKeys(await userStorage.getAllKeys(), QUEUE_PREFIX)[0] ?? null;
  return getKeyId(await waitUntil(findQueueKey));
}

/** Stores sessionCount sessions of one month on phone. The nth newest has n attempts. */
function storeNumberedSessions(phone, player, sessionCount) {
  const sessions = Array.from({ length: sessionCount }, (_, index) =>
    createRemoteSession({
      startedAt: Date.parse('2026-12-31T12:00Z') - index * MINUTE_MS,
      zoneTotals: { 11: { attempts: index + 1, makes: 0 } },
    }),
  );
  const store = createLocalStore({ storage: phone.storage, userId: player.id });
  return store.dispatch(applyRemoteSessions(sessions));
}

/** Sends the layout and scroll events that a phone would. */
async function scrollToRow(phone, { rowIndex, rowCount }) {
  const rows = await phone.findAllByLabelText(SESSION_ROW_LABEL);
  rows.forEach((row, index) => {
    const layout = { x: 0, y: index * ROW_HEIGHT, width: VIEWPORT.width, height: ROW_HEIGHT };
    fireEvent(row, 'layout', { nativeEvent: { layout } });
  });

  const list = phone.getByTestId('history-list');
  const contentSize = { width: VIEWPORT.width, height: rowCount * ROW_HEIGHT };
  const contentOffset = { x: 0, y: rowIndex * ROW_HEIGHT };
  fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
  fireEvent.scroll(list, {
    nativeEvent: { contentOffset, contentSize, layoutMeasurement: VIEWPORT },
  });
}

describe('a history of three sessions', () => {
  let player;

  beforeAll(async () => {
    player = await createAccount();
    const workout = { id: 'workout-1', name: '=1+1', drills: [createDrill()] };
    await Promise.all([
      createSessionOnDate(player, '2026-12-30', { 4: [35, 60] }, { workout }),
      createSessionOnDate(player, '2027-01-05', { 11: [67, 120] }),
      createSessionOnDate(player, '2027-01-07', { 9: [4, 10] }, { endedAt: null }),
    ]);
  });

  test('lists each date and duration under its month, newest first', async () => {
    const phone = await launchOnTab(player, 'History');
    await waitForCompleteHistory(phone);

    const texts = phone.getAllByText(/ 202\d$| min$|^Yesterday/);

    const normalizeText = getDefaultNormalizer();
    expect(texts.map((text) => normalizeText(text.props.children))).toEqual([
      'January 2027',
      'Yesterday',
      'Tue, Jan 5 · 1 min',
      'December 2026',
      'Dec 30, 2026 · 1 min',
    ]);
  });

  test('marks the unfinished session', async () => {
    const phone = await launchOnTab(player, 'History');

    expect(
      await phone.findByLabelText('Free session, Yesterday, 4 of 10, 40.0%, Unfinished'),
    ).toBeOnTheScreen();
  });

  test("counts only this week's finished sessions in the volume", async () => {
    const phone = await launchOnTab(player, 'History');

    expect(await phone.findByLabelText('This week, 120 shots, Tuesday 120')).toBeOnTheScreen();
  });

  test("opens Session Detail from a workout's row", async () => {
    const phone = await launchOnTab(player, 'History');

    await phone.press('=1+1, Dec 30, 2026 · 1 min, 35 of 60, 58.3%');

    expect(await phone.findByLabelText('Delete session')).toBeOnTheScreen();
  });

  async function exportRows() {
    const phone = await launchOnTab(player, 'History');
    await waitForCompleteHistory(phone);
    await phone.openTab('Settings');
    await phone.press('Export sessions');
    const [file] = phone.shareSheet.sharedFiles;
    return Papa.parse(file.contents, { header: true }).data;
  }

  test('is exported whole', async () => {
    expect(await exportRows()).toHaveLength(3);
  });

  test('is exported with a formula-like name as text', async () => {
    const rows = await exportRows();

    expect(rows.at(-1).Workout).toBe("'=1+1");
  });
});

test('refuses to export a history that could not be read', async () => {
  const phone = createPhone(await createAccount());
  jest.spyOn(phone.storage, 'getAllKeys').mockRejectedValue(new Error('I/O'));
  await phone.launch();
  await phone.openTab('Settings');

  await phone.press('Export sessions');

  expect(await phone.findByText(/^Your history isn't all on this phone/)).toBeOnTheScreen();
  expect(phone.shareSheet.sharedFiles).toEqual([]);
});

describe('a session saved offline', () => {
  let player;
  let phone;

  beforeEach(async () => {
    player = await createAccount();
    phone = await launchOnTab(player, 'History');
    await phone.findByText('No sessions yet');
    await phone.goOffline();
    await logSessionAndOpenHistory(phone);
  });

  test('is marked as local', async () => {
    expect(await phone.findByText('Local')).toBeOnTheScreen();
  });

  test('is counted in the offline notice', async () => {
    expect(await phone.findByText('Offline. 1 session will upload later.')).toBeOnTheScreen();
  });

  test('is uploaded on Retry after a rejection', async () => {
    const sessionId = await waitForQueuedSessionId(phone, player);
    const allowUpload = await denyUpload(player, sessionId);
    await phone.goOnline();
    await phone.findByText('Not uploaded');
    await allowUpload();

    await phone.press('Retry');

    await phone.findByLabelText(/^Free session, .* 100\.0%$/);
    expect(await readDocument(`sessions/${sessionId}`)).toMatchObject({
      userId: player.id,
      makes: 1,
    });
  });
});

test('mounts at most 40 of 3,000 rows in mid-scroll on the tallest phone', async () => {
  const player = await createAccount();
  const phone = createPhone(player);
  await storeNumberedSessions(phone, player, 3000);
  await phone.launch();
  await phone.openTab('History');

  await scrollToRow(phone, { rowIndex: 100, rowCount: 3000 });
  // The row at the far end of the render window.
  await phone.findByText('0/118');

  expect(phone.getAllByLabelText(SESSION_ROW_LABEL).length).toBeLessThanOrEqual(40);
});
