import { getGreeting } from '../../../utils/home/greeting';
import { setTimeZone } from '../../support/timeZone';

test.each([
  ['03:59', 'Good evening'],
  ['04:00', 'Good morning'],
  ['12:00', 'Good afternoon'],
  ['17:00', 'Good evening'],
])('greets at %s local time with "%s"', (timeOfDay, expectedGreeting) => {
  setTimeZone('America/Los_Angeles');

  expect(getGreeting(Date.parse(`2027-01-08T${timeOfDay}-08:00`))).toBe(expectedGreeting);
});
