import {
  createInvitationMessage,
  isValidJoinCode,
  normalizeJoinCode,
} from '../../../functions/domain/joinCode';

describe('normalizeJoinCode', () => {
  test.each([
    'k7mq4x',
    'K7M-Q4X',
    ' K7MQ4X ',
    'K7M Q4X',
    'K7M–Q4X',
    'K7MQ4X\n',
    '“K7MQ4X”.',
    '\u200BK7MQ4X',
    'Ｋ７ＭＱ４Ｘ',
  ])('reads %j as K7MQ4X', (text) => {
    expect(normalizeJoinCode(text)).toBe('K7MQ4X');
  });

  test.each(['EAGLES', 'code: EAGLES', 'Águilas 🏀'])(
    'finds the code in the invitation to a team named %s',
    (teamName) => {
      expect(normalizeJoinCode(createInvitationMessage(teamName, 'K7MQ4X'))).toBe('K7MQ4X');
    },
  );

  test('finds the code in an invitation inside a longer message', () => {
    const text = `Hi all!\n${createInvitationMessage('EAGLES', 'K7MQ4X')}\nSee you Monday`;

    expect(normalizeJoinCode(text)).toBe('K7MQ4X');
  });

  test('keeps O, 0, I and 1, so that they can be typed', () => {
    expect(normalizeJoinCode('o0i1ab')).toBe('O0I1AB');
  });
});

describe('isValidJoinCode', () => {
  test('accepts six characters of the alphabet', () => {
    expect(isValidJoinCode('K7MQ4X')).toBe(true);
  });

  test.each(['K7MQ4O', 'K7MQ40', 'K7MQ4I', 'K7MQ41', 'K7MQ4', 'K7MQ4XX', ''])(
    'rejects %j',
    (code) => {
      expect(isValidJoinCode(code)).toBe(false);
    },
  );
});
