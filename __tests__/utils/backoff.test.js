import { calculateBackoffDelay } from '../../utils/backoff';

test('doubles the delay with each failure, from one second', () => {
  expect([1, 2, 3, 6].map(calculateBackoffDelay)).toEqual([1000, 2000, 4000, 32_000]);
});

test.each([7, 5000])('limits the delay to one minute after %i failures', (failureCount) => {
  expect(calculateBackoffDelay(failureCount)).toBe(60_000);
});
