import { formatDifference, subtractPercentages } from '../../../utils/stats/percentages';

test('subtracts percentages without floating-point error', () => {
  expect(subtractPercentages(50.9, 48.5)).toBe(2.4);
});

test.each([
  [2.4, '+2.4'],
  [-23, '−23.0'],
  [0, '0.0'],
])('formats a difference of %d as "%s"', (difference, expectedText) => {
  expect(formatDifference(difference)).toBe(expectedText);
});
