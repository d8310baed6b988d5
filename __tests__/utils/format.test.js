import {
  compareNames,
  describeTotals,
  formatDuration,
  formatElapsedTime,
  formatPercentage,
  formatQuantity,
  formatTotals,
  getInitials,
  getSessionTitle,
} from '../../utils/format';

test.each([
  [0, '0 shots'],
  [1, '1 shot'],
  [1500, '1,500 shots'],
])('formatQuantity formats %i as "%s"', (count, expectedText) => {
  expect(formatQuantity(count, 'shot')).toBe(expectedText);
});

test.each([
  [2, 3, '66.7%'],
  [23, 80, '28.8%'],
  [0, 5, '0.0%'],
  [5, 5, '100.0%'],
  [0, 0, '—'],
])('formatPercentage formats %i of %i as "%s"', (makes, attempts, expectedText) => {
  expect(formatPercentage({ makes, attempts })).toBe(expectedText);
});

test('formatTotals puts makes before attempts', () => {
  expect(formatTotals({ makes: 1204, attempts: 2850 })).toBe('1204/2850');
});

test.each([
  [7, 14, '7 of 14, 50.0%'],
  [0, 0, 'no shots'],
])('describeTotals describes %i of %i as "%s"', (makes, attempts, expectedText) => {
  expect(describeTotals({ makes, attempts })).toBe(expectedText);
});

test.each([
  [59_999, '<1 min'],
  [60_000, '1 min'],
  [3_599_999, '59 min'],
  [3_900_000, '1 h 5 min'],
])('formatDuration formats %i ms as "%s"', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  [-5000, '00:00'],
  [522_900, '08:42'],
  [4_122_000, '1:08:42'],
])('formatElapsedTime formats %i ms as "%s"', (durationMs, expectedText) => {
  expect(formatElapsedTime(durationMs)).toBe(expectedText);
});

test.each([
  ['maya', 'M'],
  ['Émile de Vries', 'ÉD'],
  ['🏀 Hawks', '🏀H'],
])('getInitials abbreviates "%s" as "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test.each([
  [null, 'Free session'],
  [{ name: 'Corner Threes' }, 'Corner Threes'],
])('getSessionTitle names a session with workout %j "%s"', (workout, expectedTitle) => {
  expect(getSessionTitle({ workout })).toBe(expectedTitle);
});

test('compareNames orders alphabetically whatever the case and accents', () => {
  expect(['Zoe', 'Émile', 'amara'].sort(compareNames)).toEqual(['amara', 'Émile', 'Zoe']);
});
