/** @cloud-functions */
import { createInvitationMessage } from '../../functions/domain/joinCode';
import {
  MAX_FAILED_CODE_LOOKUPS,
  MAX_TEAM_PLAYERS,
  MAX_USER_MEMBERSHIPS,
} from '../../functions/domain/limits';
import { writeDocument } from '../support/admin';
import { delayNextResponse, dropNextRequest } from '../support/callableFaults';
import { createAccount, createPlayer, createTeam, writeMemberships } from '../support/fixtures';
import { launchPhone } from '../support/phone';
import { enterJoinCode, openJoinTeam } from '../support/steps/teams';

const INVITATION = createInvitationMessage('EAGLES', 'K7MQ4X');

let team;
let nonMember;

beforeAll(async () => {
  team = await createTeam(await createAccount(), { name: 'EAGLES' });
  await writeDocument('joinCodes/K7MQ4X', { teamId: team.id, createdAt: new Date() });
  nonMember = await createAccount();
});

async function requestJoin(account, { joinCode, name } = team) {
  const phone = await launchPhone(account);
  await enterJoinCode(phone, joinCode);
  await phone.press(`Join ${name}`);
  return phone;
}

describe('the join code field', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchPhone(nonMember);
    await openJoinTeam(phone);
  });

  test.each(['k7mq4x', 'K7M-Q4X', ' K7MQ4X '])('accepts %j, typed key by key', async (text) => {
    for (const character of text) {
      await phone.typeText('Join code', phone.getByLabelText('Join code').props.value + character);
    }

    expect(await phone.findByLabelText('Join EAGLES')).toBeEnabled();
  });

  test('replaces a partial code with the code of a pasted invitation', async () => {
    await phone.typeText('Join code', 'AB');

    await phone.typeText('Join code', `AB${INVITATION}`);

    expect(await phone.findByDisplayValue('K7MQ4X')).toBeOnTheScreen();
  });

  test('looks up the code of a pasted invitation', async () => {
    await phone.typeText('Join code', INVITATION);

    expect(await phone.findByLabelText('Join EAGLES')).toBeEnabled();
  });

  test('takes the code from the clipboard', async () => {
    phone.clipboard.text = ' k7m-q4x\n';

    await phone.press('Paste code');

    expect(await phone.findByLabelText('Join EAGLES')).toBeEnabled();
  });

  test('refuses pasted text that holds no code', async () => {
    await phone.typeText('Join code', 'See you at practice');

    expect(await phone.findByText(/^No code in that text/)).toBeOnTheScreen();
    expect(phone.getByLabelText('Join code')).toHaveDisplayValue('');
  });

  test.each(['K7MQ4O', 'K7MQ40', 'K7MQ4I', 'K7MQ41'])('does not find %s', async (code) => {
    await phone.typeText('Join code', code.slice(0, 5));
    await phone.typeText('Join code', code);

    expect(await phone.findByText('Code not found')).toBeOnTheScreen();
  });

  test('shows a typed character that codes never contain', async () => {
    await phone.typeText('Join code', 'O0I1');

    expect(await phone.findByDisplayValue('O0I1')).toBeOnTheScreen();
  });

  test('ignores the late answer for an earlier code', async () => {
    const firstResponse = delayNextResponse('lookupCode');
    await phone.typeText('Join code', 'K7MQ4X');
    const deliverFirstResponse = await firstResponse;

    await phone.typeText('Join code', 'ZZZZZZ');
    deliverFirstResponse();

    expect(await phone.findByText('Code not found')).toBeOnTheScreen();
    expect(phone.queryByText('EAGLES')).not.toBeOnTheScreen();
  });

  test('looks up a code typed offline once the connection returns', async () => {
    await phone.goOffline();
    await phone.typeText('Join code', 'K7MQ4X');
    await phone.findByText("You're offline");

    await phone.goOnline();

    expect(await phone.findByLabelText('Join EAGLES')).toBeEnabled();
  });

  test('retries a lookup that did not reach the server', async () => {
    dropNextRequest('lookupCode');
    await phone.typeText('Join code', 'K7MQ4X');

    await phone.press('Retry');

    expect(await phone.findByLabelText('Join EAGLES')).toBeEnabled();
  });
});

describe('Join Team refuses', () => {
  test('a member', async () => {
    const phone = await requestJoin(team.coach);

    expect(await phone.findByText('Already a member')).toBeOnTheScreen();
  });

  test('a removed player with the old code', async () => {
    const player = await createPlayer(team);
    await team.coach.callFunction('removePlayer', { teamId: team.id, userId: player.id });

    const phone = await requestJoin(player);

    expect(await phone.findByText('Ask your coach for a new code')).toBeOnTheScreen();
  });

  test('the 101st player', async () => {
    const fullTeam = await createTeam(await createAccount());
    await writeMemberships(Array(MAX_TEAM_PLAYERS).fill({ teamId: fullTeam.id }));

    const phone = await requestJoin(nonMember, fullTeam);

    expect(await phone.findByText(/A team can have up to 100 players/)).toBeOnTheScreen();
  });

  test("an account's 21st team", async () => {
    const account = await createAccount();
    const membership = { userId: account.id, teamName: 'Summer League' };
    await writeMemberships(Array(MAX_USER_MEMBERSHIPS).fill(membership));

    const phone = await requestJoin(account);

    expect(await phone.findByText(/You can be on up to 20 teams/)).toBeOnTheScreen();
  });

  test('a lookup after 20 wrong codes', async () => {
    const account = await createAccount();
    const failureTimes = Array(MAX_FAILED_CODE_LOOKUPS).fill(new Date());
    await writeDocument(`failedCodeLookups/${account.id}`, { failureTimes });
    const phone = await launchPhone(account);

    await enterJoinCode(phone, team.joinCode);

    expect(
      await phone.findByText("That's 20 wrong codes. Try again in 10 minutes."),
    ).toBeOnTheScreen();
  });
});
