import { getErrorMessage } from '../../utils/errorMessages';

test.each([
  ['team-full', 'This team is full. A team can have up to 100 players.'],
  ['too-many-teams', 'You can be on up to 20 teams. Leave or delete one first.'],
  ['rate-limited', "That's 20 wrong codes. Try again in 10 minutes."],
])('names the limit behind the refusal %s', (reason, expectedMessage) => {
  expect(getErrorMessage({ details: { reason } })).toBe(expectedMessage);
});

test('does not show the technical message of an error without a reason', () => {
  expect(getErrorMessage(new Error('deadline-exceeded'))).toBe(
    "Couldn't reach Spotup. Check your connection and try again.",
  );
});
