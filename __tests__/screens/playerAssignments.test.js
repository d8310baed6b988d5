/** @cloud-functions */
import { readCollection } from '../support/admin';
import { getRelativeDate } from '../support/dates';
import {
  createAssignment,
  createTeam,
  createTeamWithPlayer,
  joinTeam,
  recordProgress,
  waitForProgress,
} from '../support/fixtures';
import { createPhone, launchPhone } from '../support/phone';
import { finishAndReturnHome, logSet } from '../support/steps/liveSession';
import { setTimeZone } from '../support/timeZone';
import { waitUntil } from '../support/waitUntil';

const DAY_MS = 24 * 60 * 60 * 1000;

let team;
let player;

beforeEach(async () => {
  ({ team, player } = await createTeamWithPlayer());
});

test.each([
  ['America/Los_Angeles', '2027-01-08T23:30:00-08:00'],
  ['Pacific/Auckland', '2027-01-08T00:30:00+13:00'],
])('shows "Due today" in %s at %s', async (timeZone, time) => {
  setTimeZone(timeZone);
  await createAssignment(team, { dueDate: '2027-01-08' });
  const phone = createPhone(player);
  phone.clock.set(time);

  await phone.launch();

  expect(await phone.findByText('Due today')).toBeOnTheScreen();
});

test('the Teams badge counts only active assignments that are not started', async () => {
  await createAssignment(team);
  await createAssignment(team, { dueDate: getRelativeDate(-14) });
  await recordProgress(player, await createAssignment(team), { attempts: 10 });

  const phone = await launchPhone(player);

  await phone.findByLabelText(/^Resume Corner work/);
  expect(phone.getByLabelText('Teams, 1 not started')).toBeOnTheScreen();
});

test('lists overdue, pending, long overdue and completed assignments under their headings', async () => {
  await createAssignment(team, { name: 'Workout A', dueDate: getRelativeDate(-1) });
  await createAssignment(team, { name: 'Workout B' });
  await createAssignment(team, { name: 'Workout C', dueDate: getRelativeDate(-30) });
  await recordProgress(player, await createAssignment(team, { name: 'Workout D' }));
  const phone = await launchPhone(player);

  await phone.press('All assignments');

  for (const letter of ['A', 'B', 'C']) await phone.findByLabelText(`Start Workout ${letter}`);
  await phone.findByLabelText(/^Workout D, completed, .*45\.0%$/);
  const texts = phone.getAllByText(/^(Workout .|Overdue.*|Pending|Completed)$/);
  const outline = texts.filter(
    ({ props }) => props.role === 'heading' || props.children !== 'Overdue',
  );
  expect(outline.map(({ props }) => props.children)).toEqual([
    ...['Overdue', 'Workout A'],
    ...['Pending', 'Workout B'],
    ...['Overdue by 2 weeks or more', 'Workout C'],
    ...['Completed', 'Workout D'],
  ]);
});

test('loads older assignments on request', async () => {
  for (let index = 1; index <= 6; index += 1) {
    await createAssignment(team, { name: `Old ${index}`, dueDate: getRelativeDate(-20 - index) });
  }
  const phone = await launchPhone(player);
  await phone.press('All assignments');
  await phone.findByLabelText('Start Old 5');
  expect(phone.queryByLabelText('Start Old 6')).not.toBeOnTheScreen();

  await phone.press(/^Show older/);

  expect(await phone.findByLabelText('Start Old 6')).toBeOnTheScreen();
});

test("opened from a team, lists only that team's assignments", async () => {
  const otherTeam = await createTeam(team.coach, { name: 'Summer League' });
  await joinTeam(player, otherTeam);
  await createAssignment(team, { name: 'Hawks work' });
  await createAssignment(otherTeam, { name: 'Summer work' });
  const phone = await launchPhone(player);

  await phone.openTab('Teams');
  await phone.press('Summer League');

  expect(await phone.findByLabelText('Start Summer work')).toBeOnTheScreen();
  expect(phone.queryByLabelText('Start Hawks work')).not.toBeOnTheScreen();
});

test('an assignment seen once is completed after an offline launch on the next day', async () => {
  await createAssignment(team, { dueDate: getRelativeDate(1) });
  const phone = await launchPhone(player);
  await phone.findByLabelText(/^Start Corner work/);
  await phone.goOffline();
  phone.clock.advance(DAY_MS);
  await phone.relaunch();

  await phone.press(/^Start Corner work/);
  await logSet(phone, 9, { attempts: 20, makes: 8 });
  await finishAndReturnHome(phone);

  await phone.press('All assignments');
  expect(await phone.findByLabelText(/^Corner work, completed, Today.*40\.0%$/)).toBeOnTheScreen();
});

test('the shots are saved when the assignment is deleted in mid-session', async () => {
  const assignment = await createAssignment(team);
  const phone = await launchPhone(player);
  await phone.press(/^Start Corner work/);
  await logSet(phone, 9, { attempts: 10, makes: 4 });
  await waitForProgress(player, assignment, { state: 'inProgress' });

  await team.coach.callFunction('deleteAssignment', { assignmentId: assignment.id });
  await logSet(phone, 13, { attempts: 5, makes: 3 });
  await finishAndReturnHome(phone);

  expect(await phone.findByLabelText(/^Corner work, Today.*7 of 15/)).toBeOnTheScreen();
  await waitUntil(async () =>
    expect(await readCollection('sessions', { userId: player.id })).toMatchObject([
      { attempts: 15, makes: 7, endedAt: expect.any(Number), workout: { name: 'Corner work' } },
    ]),
  );
});

test('Home shows an assignment that arrived during a session', async () => {
  const phone = await launchPhone(player);
  await phone.findByText("You're all caught up");
  await phone.press('Start Free Session');
  await logSet(phone, 9, { attempts: 10, makes: 4 });
  const assignment = await createAssignment(team);
  await waitUntil(() => [...phone.storage.items.values()].join().includes(assignment.id));

  await finishAndReturnHome(phone);

  expect(await phone.findByLabelText(/^Start Corner work/)).toBeOnTheScreen();
});
