import { calculateAxisTicks, createLinePath } from '../../../utils/stats/lineChart';

test.each([
  { percentages: [45.9, 52], expectedTicks: [45, 50, 55] },
  { percentages: [22, 47.5], expectedTicks: [20, 30, 40, 50] },
  { percentages: [0, 100], expectedTicks: [0, 25, 50, 75, 100] },
  { percentages: [50], expectedTicks: [45, 50, 55] },
  { percentages: [0], expectedTicks: [0, 5] },
  { percentages: [100], expectedTicks: [95, 100] },
])('the axis for $percentages is $expectedTicks', ({ percentages, expectedTicks }) => {
  expect(calculateAxisTicks(percentages)).toEqual(expectedTicks);
});

test('the line has a gap at an empty week', () => {
  const points = [null, { x: 1, y: 5 }, { x: 2, y: 6 }, null, { x: 4, y: 7 }, { x: 5, y: 3 }];

  expect(createLinePath(points)).toBe('M1 5L2 6M4 7L5 3');
});
