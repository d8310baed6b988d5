import { calculateSplits, formatPointsPerShot } from '../../../utils/stats/shotValues';

test.each([
  ['a two', 4, 45, 100, '0.90'],
  ['a three', 11, 36, 100, '1.08'],
  ['a free throw', 8, 39, 50, '0.78'],
  ['an exact half, which rounds up', 14, 67, 200, '1.01'],
  ['no attempts', 1, 0, 0, '—'],
])('formats the points per shot of %s', (description, zoneId, makes, attempts, expectedText) => {
  expect(formatPointsPerShot(zoneId, { makes, attempts })).toBe(expectedText);
});

test('splits zones into twos, threes and free throws', () => {
  const zoneTotals = {
    1: { makes: 8, attempts: 10 },
    7: { makes: 4, attempts: 11 },
    8: { makes: 15, attempts: 20 },
    9: { makes: 3, attempts: 7 },
    14: { makes: 1, attempts: 6 },
  };

  expect(calculateSplits(zoneTotals)).toEqual({
    twoPoint: { makes: 12, attempts: 21 },
    threePoint: { makes: 4, attempts: 13 },
    freeThrow: { makes: 15, attempts: 20 },
  });
});
