import {
  calculateFieldGoalPercentage,
  subtractTotals,
  sumTotals,
  sumTotalsByKey,
} from '../../../functions/domain/totals';

test.each([
  [2, 3, 66.7],
  [23, 80, 28.8],
  [1, 16, 6.3],
  [0, 5, 0],
  [5, 5, 100],
  [0, 0, null],
])('the FG%% of %i/%i is %s', (makes, attempts, expected) => {
  expect(calculateFieldGoalPercentage({ makes, attempts })).toBe(expected);
});

test('sumTotals adds attempts and makes, and drops other fields', () => {
  const entries = [
    { zoneId: 1, attempts: 1, makes: 1 },
    { zoneId: 2, attempts: 99, makes: 33 },
  ];

  expect(sumTotals(entries)).toEqual({ attempts: 100, makes: 34 });
});

test('sumTotals of an empty list is 0/0', () => {
  expect(sumTotals([])).toEqual({ attempts: 0, makes: 0 });
});

test('subtractTotals removes an entry from a total', () => {
  const result = subtractTotals({ attempts: 13, makes: 9 }, { attempts: 10, makes: 7 });

  expect(result).toEqual({ attempts: 3, makes: 2 });
});

test('sumTotalsByKey adds each key separately', () => {
  const first = { 9: { attempts: 10, makes: 4 }, 11: { attempts: 3, makes: 2 } };
  const second = { 9: { attempts: 5, makes: 5 } };

  expect(sumTotalsByKey([first, second])).toEqual({
    9: { attempts: 15, makes: 9 },
    11: { attempts: 3, makes: 2 },
  });
});
