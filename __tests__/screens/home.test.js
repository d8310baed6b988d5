/** @cloud-functions */
import { CURSORS_KEY, SESSION_PREFIX } from '../../services/sessions/storageKeys';
import { createAccount, createTeam } from '../support/fixtures';
import { createSessionOnDate, launchOnTab } from '../support/sessionHistory';
import { finishAndReturnHome, logShots } from '../support/steps/liveSession';
import { corruptRecord, fillStorage, getHistoryPageKeys } from '../support/sync/storageFaults';
import { getStorageKey } from '../support/sync/storedRecords';
import { waitUntil } from '../support/waitUntil';

const NEW_USER_PROMPT = 'No shots yet — start your first session';
const OVERALL_LABEL = 'Overall, 70 of 150, 46.7%, +6.7 this week';

let player;
let sessions;

beforeAll(async () => {
  player = await createAccount({ displayName: 'Maya O.' });
  sessions = await Promise.all([
    createSessionOnDate(player, '2027-01-01', { 11: [25, 60] }),
    createSessionOnDate(player, '2027-01-03', { 4: [15, 40] }),
    createSessionOnDate(player, '2027-01-07', { 8: [18, 20] }),
    createSessionOnDate(player, '2027-01-08', { 9: [12, 30] }),
  ]);
});

/** Resolves to a phone that has stored the player's history and is not running. */
async function createPhoneWithHistory() {
  const phone = await launchOnTab(player, 'Home');
  await phone.findByLabelText(OVERALL_LABEL);
  const cursorsKey = getStorageKey(player.id, CURSORS_KEY);
  await waitUntil(() => JSON.parse(phone.storage.items.get(cursorsKey)).hasDownloaded);
  await phone.kill();
  return phone;
}

test('greets the user by name and time of day', async () => {
  const phone = await launchOnTab(player, 'Home');

  expect(phone.getByText('Good evening')).toBeOnTheScreen();
  expect(phone.getByText('Maya O.')).toBeOnTheScreen();
});

test('opens Court Stats from the overall FG%', async () => {
  const phone = await launchOnTab(player, 'Home');

  await phone.press(OVERALL_LABEL);

  expect(await phone.findByLabelText('All time, 70 of 150, 46.7%')).toBeOnTheScreen();
});

test('lists the last 3 sessions, newest first', async () => {
  const phone = await launchOnTab(player, 'Home');

  const counts = await phone.findAllByText(/^\d+\/\d+$/);

  expect(counts.map((count) => count.props.children)).toEqual(['12/30', '18/20', '15/40']);
});

test('starts a session before the history has been read', async () => {
  const phone = await createPhoneWithHistory();
  jest.spyOn(phone.storage, 'getAllKeys').mockReturnValue(new Promise(() => {}));
  await phone.launch();

  await phone.press('Start Free Session');

  expect(await phone.findByLabelText('Top 3, no shots')).toBeOnTheScreen();
});

test('does not call a returning user new while their history is not downloaded', async () => {
  const phone = await createPhoneWithHistory();
  for (const key of [getStorageKey(player.id, CURSORS_KEY), ...getHistoryPageKeys(phone.storage)]) {
    phone.storage.items.delete(key);
  }
  await phone.goOffline();

  await phone.launch();

  expect(await phone.findByText('Waiting for a connection')).toBeOnTheScreen();
  expect(phone.queryByText(NEW_USER_PROMPT)).not.toBeOnTheScreen();
});

test('shows the stored figures and a notice on an offline launch', async () => {
  const phone = await createPhoneWithHistory();
  await phone.goOffline();

  await phone.launch();

  expect(await phone.findByLabelText(OVERALL_LABEL)).toBeOnTheScreen();
  expect(phone.getByText('Offline. Shots are saved on this phone.')).toBeOnTheScreen();
});

test('loads the history on Retry after a failed read', async () => {
  const phone = await createPhoneWithHistory();
  const getAllKeys = jest.spyOn(phone.storage, 'getAllKeys').mockRejectedValue(new Error('I/O'));
  await phone.launch();
  await phone.findByText("Couldn't load your sessions");
  getAllKeys.mockRestore();

  await phone.press('Retry');

  expect(await phone.findByLabelText(OVERALL_LABEL)).toBeOnTheScreen();
});

test('reports a damaged record until it is dismissed', async () => {
  const phone = await createPhoneWithHistory();
  corruptRecord({ storage: phone.storage, userId: player.id }, SESSION_PREFIX + sessions[0].id);
  await phone.launch();
  await phone.findByText(/is damaged/);

  await phone.press('Dismiss');

  expect(phone.queryByText(/is damaged/)).not.toBeOnTheScreen();
});

test('reports full storage', async () => {
  const phone = await launchOnTab(await createAccount(), 'Home');
  await phone.findByText(NEW_USER_PROMPT);
  await phone.goOffline();
  fillStorage(phone.storage);

  await phone.press('Start Free Session');
  await logShots(phone, 11, ['Make']);
  await finishAndReturnHome(phone);

  expect(await phone.findByText(/storage is full/)).toBeOnTheScreen();
});

test('puts the teams of a coach who never shoots above the first-session prompt', async () => {
  const team = await createTeam(await createAccount(), { name: 'Eastside Hawks' });
  const phone = await launchOnTab(team.coach, 'Home');
  await phone.findByText('Your shooting');
  await phone.findByText(NEW_USER_PROMPT);

  const [firstText] = phone.getAllByText(/Eastside Hawks|No shots yet/);

  expect(firstText).toHaveTextContent(team.name);
});

test("keeps a coach's teams first after the coach's first session", async () => {
  const team = await createTeam(await createAccount(), { name: 'Eastside Hawks' });
  const phone = await launchOnTab(team.coach, 'Home');
  await phone.findByText(team.name);

  await phone.press('Start Free Session');
  await logShots(phone, 11, ['Make']);
  await finishAndReturnHome(phone);

  const texts = phone.getAllByText(/Eastside Hawks|Overall FG%/);
  expect(texts.map((text) => text.props.children)).toEqual([team.name, 'Overall FG%']);
});
