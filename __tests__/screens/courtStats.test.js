/** @cloud-functions */
import { fireEvent } from '@testing-library/react-native';

import { createAccount, createAssignment, createPlayer, createTeam } from '../support/fixtures';
import { createSessionOnDate, launchOnTab } from '../support/sessionHistory';

const ALL_TIME_LABEL = 'All time, 108 of 244, 44.3%';

let team;
let player;

beforeAll(async () => {
  team = await createTeam(await createAccount(), { name: 'Hawks' });
  player = await createPlayer(team);
  const assignment = await createAssignment(team);
  await Promise.all([
    createSessionOnDate(player, '2026-11-20', { 4: [45, 100], 8: [11, 20] }),
    createSessionOnDate(player, '2026-12-20', { 11: [38, 100], 6: [6, 10] }),
    createSessionOnDate(player, '2027-01-06', { 9: [8, 14] }, { assignment }),
  ]);
});

async function openCourtStats() {
  const phone = await launchOnTab(player, 'Stats');
  await phone.findByLabelText(ALL_TIME_LABEL);
  return phone;
}

async function selectTeamFilter(phone) {
  await phone.press('Filter by team');
  await phone.press(team.name);
}

describe('Court Stats', () => {
  test('offers a first session to a new user', async () => {
    const phone = await launchOnTab(await createAccount(), 'Stats');

    expect(await phone.findByText('Your court is empty')).toBeOnTheScreen();
    expect(phone.getByLabelText('Start Free Session')).toBeEnabled();
  });

  test('limits the heat map to the last 30 days', async () => {
    const phone = await openCourtStats();

    await phone.press('30 days');

    expect(phone.getByLabelText('Top 3, 38 of 100, 38.0%')).toBeOnTheScreen();
    expect(phone.getByLabelText('Left elbow, no shots, low sample')).toBeOnTheScreen();
  });

  test("limits the totals to one team's assigned work", async () => {
    const phone = await openCourtStats();

    await selectTeamFilter(phone);

    expect(phone.getByLabelText('Assigned by Hawks, 8 of 14, 57.1%')).toBeOnTheScreen();
  });

  test('returns to all time when the user is removed from the selected team', async () => {
    const removedPlayer = await createPlayer(team);
    await createSessionOnDate(removedPlayer, '2027-01-06', { 11: [5, 10] });
    const phone = await launchOnTab(removedPlayer, 'Stats');
    await selectTeamFilter(phone);
    await phone.findByText('No assigned shots yet');

    await team.coach.callFunction('removePlayer', { teamId: team.id, userId: removedPlayer.id });

    expect(await phone.findByLabelText('All time, 5 of 10, 50.0%')).toBeOnTheScreen();
  });

  test('splits twos, threes and free throws', async () => {
    const phone = await openCourtStats();

    expect(phone.getByLabelText('2-point split, 51 of 110, 46.4%')).toBeOnTheScreen();
    expect(phone.getByLabelText('3-point split, 46 of 114, 40.4%')).toBeOnTheScreen();
    expect(phone.getByLabelText('Free throw split, 11 of 20, 55.0%')).toBeOnTheScreen();
  });

  test('compares with pros, with a legend and the source, only once switched on', async () => {
    const phone = await openCourtStats();
    expect(phone.getByText('under 30', { includeHiddenElements: true })).toBeOnTheScreen();

    fireEvent(phone.getByLabelText('vs. pros'), 'valueChange', true);

    expect(phone.getByLabelText('Top 3, 38 of 100, 38.0%, +2.7 vs. pros')).toBeOnTheScreen();
    expect(phone.getByText('+3 to +10', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(phone.getByText(/stats\.nba\.com/)).toBeOnTheScreen();
  });

  test('starts a 50-shot drill at the weak spot', async () => {
    const phone = await openCourtStats();

    await phone.press('Train');

    expect(await phone.findByLabelText(/Left elbow, 0 of 50 shots/)).toBeOnTheScreen();
  });

  test('says what a weak spot needs when the filter has too few shots', async () => {
    const phone = await openCourtStats();

    await phone.press('7 days');

    expect(
      phone.getByText(/20 shots from one zone.* Left corner 3 needs 6 more/),
    ).toBeOnTheScreen();
  });
});

describe('Zone Detail', () => {
  async function openLeftElbow() {
    const phone = await openCourtStats();
    await phone.press(/^Left elbow, /);
    await phone.findByLabelText('Train this zone');
    return phone;
  }

  test("shows the zone's own figures", async () => {
    const phone = await openLeftElbow();

    expect(phone.getByText('45 of 100 shots')).toBeOnTheScreen();
    expect(phone.getByLabelText('Points per shot: 0.90')).toBeOnTheScreen();
    expect(
      phone.getByLabelText(/^Week of Nov 16, 45 of 100, 45\.0%\. Week of Nov 23, no shots/),
    ).toBeOnTheScreen();
  });

  test('opens the mirrored zone from its comparison', async () => {
    const phone = await openLeftElbow();

    await phone.press('Other side, Right elbow, 6 of 10, 60.0%, 15.0 better on that side');

    expect(await phone.findByText('6 of 10 shots')).toBeOnTheScreen();
  });

  test('keeps the filter of Court Stats', async () => {
    const phone = await openCourtStats();
    await phone.press('7 days');

    await phone.press(/^Left elbow, /);

    expect(await phone.findByText('No shots from here')).toBeOnTheScreen();
    expect(phone.getByText('Last 7 days')).toBeOnTheScreen();
  });
});
