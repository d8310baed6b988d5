import crypto from 'node:crypto';

import { createInvitationMessage, JOIN_CODE_ALPHABET } from '../../../functions/domain/joinCode';
import { findPathsContaining, readDocument, readMembership } from '../support/database';
import {
  callHandler,
  createPlayer,
  createTeam,
  createUser,
  expectRefusal,
  joinTeam,
  regenerateCode,
  seedMemberships,
} from '../support/teams';

const REQUEST = { name: '  Águilas   🏀 ', requestId: 'request' };

afterEach(() => jest.restoreAllMocks());

describe('createTeam', () => {
  test('returns a code from the alphabet', async () => {
    const { joinCode } = await createTeam();

    expect(joinCode).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
  });

  test('stores the team with a normalized name', async () => {
    const coachId = await createUser();

    const { teamId, joinCode } = await callHandler(coachId, 'createTeam', REQUEST, 1000);

    expect(await readDocument(`teams/${teamId}`)).toEqual({
      id: teamId,
      name: 'Águilas 🏀',
      joinCode,
      coachId,
      createdAt: 1000,
    });
  });

  test('makes the caller the coach', async () => {
    const team = await createTeam();

    expect(await readMembership(team, team.coachId)).toMatchObject({
      role: 'coach',
      status: 'active',
    });
  });

  test('returns the same team for a double tap', async () => {
    const coachId = await createUser();

    const [first, second] = await Promise.all([
      callHandler(coachId, 'createTeam', REQUEST),
      callHandler(coachId, 'createTeam', REQUEST),
    ]);

    expect(second).toEqual(first);
  });

  test('returns the stored name', async () => {
    const { name } = await callHandler(await createUser(), 'createTeam', REQUEST);

    expect(name).toBe('Águilas 🏀');
  });

  test('returns the first response for a repeated requestId with another name', async () => {
    const coachId = await createUser();
    const first = await callHandler(coachId, 'createTeam', REQUEST);

    const second = await callHandler(coachId, 'createTeam', { ...REQUEST, name: 'Hawks' });

    expect(second).toEqual(first);
  });

  test('gives another user with the same requestId a different team and code', async () => {
    const first = await callHandler(await createUser(), 'createTeam', REQUEST);

    const second = await callHandler(await createUser(), 'createTeam', REQUEST);

    expect(second.teamId).not.toBe(first.teamId);
    expect(second.joinCode).not.toBe(first.joinCode);
  });

  test('generates another code when the first is in use', async () => {
    const firstTeam = await createTeam();
    const randomInt = jest.spyOn(crypto, 'randomInt');
    for (const character of firstTeam.joinCode) {
      randomInt.mockReturnValueOnce(JOIN_CODE_ALPHABET.indexOf(character));
    }

    const secondTeam = await createTeam();

    expect(randomInt).toHaveBeenCalledTimes(12);
    expect(secondTeam.joinCode).not.toBe(firstTeam.joinCode);
  });

  test('allows the 20th membership and refuses the 21st', async () => {
    const userId = await createUser();
    await seedMemberships(19, { userId });
    await createTeam(userId);

    await expectRefusal(createTeam(userId), 'too-many-teams');
  });

  test('refuses a caller without a profile', async () => {
    await expectRefusal(createTeam('no-profile'), 'profile-missing');
  });
});

describe('regenerateCode', () => {
  test('voids the old code', async () => {
    const team = await createTeam();

    await regenerateCode(team);

    await expectRefusal(joinTeam(await createUser(), team), 'not-found');
  });

  test('stores the new code only where players cannot read it', async () => {
    const team = await regenerateCode(await createTeam());
    await createPlayer(team);

    expect((await findPathsContaining(team.joinCode)).sort()).toEqual([
      `joinCodes/${team.joinCode}`,
      `teams/${team.id}`,
    ]);
  });
});

describe('lookupCode', () => {
  let team;

  function lookUpCode(userId, code, now) {
    return callHandler(userId, 'lookupCode', { code }, now);
  }

  beforeAll(async () => {
    team = await createTeam();
  });

  test.each([
    ['in lower case', (code) => code.toLowerCase()],
    ['with a dash', (code) => `${code.slice(0, 3)}-${code.slice(3)}`],
    ['between spaces', (code) => ` ${code} `],
    ['inside the invitation message', (code) => createInvitationMessage('EAGLES', code)],
  ])('returns only the team name for a code %s', async (description, formatCode) => {
    expect(await lookUpCode('user', formatCode(team.joinCode))).toEqual({ teamName: 'EAGLES' });
  });

  test.each(['ZZZZZZ', 'O0I1AB', '', '../teams/a'])('does not find %j', async (code) => {
    await expectRefusal(lookUpCode('user', code), 'not-found');
  });

  describe('after 20 failed lookups and joins', () => {
    const FAILURE_TIME = Date.parse('2027-01-08T12:00:00Z');
    const WINDOW_END_TIME = Date.parse('2027-01-08T12:10:00Z');

    beforeAll(async () => {
      for (let count = 0; count < 20; count += 2) {
        await expectRefusal(lookUpCode('limited', 'WRONG', FAILURE_TIME), 'not-found');
        await expectRefusal(joinTeam('limited', { joinCode: 'WRONG' }, FAILURE_TIME), 'not-found');
      }
    });

    test.each(['lookupCode', 'joinTeam'])(
      '%s refuses even the right code',
      async (functionName) => {
        const request = { code: team.joinCode };

        await expectRefusal(
          callHandler('limited', functionName, request, WINDOW_END_TIME - 1),
          'rate-limited',
        );
      },
    );

    test('another account is not limited', async () => {
      expect(await lookUpCode('other', team.joinCode, FAILURE_TIME)).toEqual({
        teamName: 'EAGLES',
      });
    });

    test('the limit ends after 10 minutes', async () => {
      expect(await lookUpCode('limited', team.joinCode, WINDOW_END_TIME)).toEqual({
        teamName: 'EAGLES',
      });
    });
  });
});
