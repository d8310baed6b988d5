import { getHeatColor } from '../../utils/heatScale';

test.each([
  [0, '#1F4E8C'],
  [299, '#1F4E8C'],
  [300, '#7FB2E5'],
  [399, '#7FB2E5'],
  [400, '#F6DFAE'],
  [499, '#F6DFAE'],
  [500, '#FFAA5C'],
  [599, '#FFAA5C'],
  [600, '#FF6B35'],
  [1000, '#FF6B35'],
])('fills %i makes of 1,000 with %s', (makes, expectedFill) => {
  expect(getHeatColor({ makes, attempts: 1000 }).fill).toBe(expectedFill);
});

test('picks the band of the displayed percentage, so 29.96% counts as 30.0%', () => {
  expect(getHeatColor({ makes: 2996, attempts: 10_000 }).fill).toBe('#7FB2E5');
});
