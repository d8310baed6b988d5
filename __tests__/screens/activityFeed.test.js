/** @cloud-functions */
import { updateDocument, writeDocument } from '../support/admin';
import {
  createAssignment,
  createPlayer,
  createStoredSession,
  createTeamWithPlayer,
  recordProgress,
} from '../support/fixtures';
import { launchOnDashboard, openTeamFromHome } from '../support/steps/coach';
import { waitUntil } from '../support/waitUntil';

const BANNER_TEXT = 'Not live — reconnecting';

let team;
let player;
let phone;

function readCachedEvents() {
  const [, json] = [...phone.storage.items].find(([key]) => key.endsWith(`events:${team.id}`));
  return JSON.parse(json);
}

beforeEach(async () => {
  ({ team, player } = await createTeamWithPlayer({ shareFreeSessions: true }));
  phone = await launchOnDashboard(team);
  await phone.press('Activity Feed');
  await phone.findByText('Maya Chen joined the team');
});

test("shows a shared session's totals without a refresh", async () => {
  await createStoredSession(player, { zoneTotals: { 11: { attempts: 40, makes: 17 } } });

  expect(await phone.findByText('17/40 · 42.5%')).toBeOnTheScreen();
});

test('opens the assignment from its completion', async () => {
  await recordProgress(player, await createAssignment(team));
  await phone.press('Maya Chen finished');

  expect(await phone.findByLabelText('Completed: 1')).toBeOnTheScreen();
});

test('shows cached events with the banner after an offline launch', async () => {
  await phone.goOffline();
  await phone.relaunch();
  await openTeamFromHome(phone, team);
  await phone.press('Activity Feed');
  await phone.findByText('Maya Chen joined the team');

  expect(phone.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

test('catches up after the listener drops without a network change', async () => {
  await phone.setFirestoreReachable(false);
  await phone.findByText(BANNER_TEXT);
  await createPlayer(team, { displayName: 'Lena Kim' });
  await phone.setFirestoreReachable(true);
  await phone.findByText('Lena Kim joined the team');

  await waitUntil(() => expect(phone.queryByText(BANNER_TEXT)).not.toBeOnTheScreen());
});

test('keeps only the latest 50 events', async () => {
  const eventIds = Array.from({ length: 50 }, (_, index) => `event-${index}`);
  const latestTime = Date.now() + 1000;
  await phone.kill();
  await Promise.all(
    eventIds.map((eventId, index) =>
      writeDocument(`teams/${team.id}/events/${eventId}`, {
        teamId: team.id,
        userId: player.id,
        type: 'started',
        payload: { workoutName: 'Corner work' },
        createdAt: new Date(latestTime - index),
      }),
    ),
  );
  await phone.launch();

  await waitUntil(() => expect(readCachedEvents().map(({ id }) => id)).toEqual(eventIds));
});

test('drops the cached event of a session that is no longer shared, with the feed closed', async () => {
  await createStoredSession(player);
  await phone.findByText('Maya Chen saved a session');
  await phone.relaunch();
  await updateDocument(`users/${player.id}`, { shareFreeSessions: false });

  await waitUntil(() => expect(readCachedEvents().map(({ type }) => type)).toEqual(['joined']));
});

test('drops the cached name of a player who has left, with the team closed', async () => {
  await phone.relaunch();

  await player.callFunction('leaveTeam', { teamId: team.id });

  await waitUntil(() =>
    expect([...phone.storage.items.values()].join()).not.toContain('Maya Chen'),
  );
});
