import { act } from '@testing-library/react-native';

import { createAccount } from '../support/fixtures';
import { createPhone } from '../support/phone';
import { finishAndReturnHome, logShots } from '../support/steps/liveSession';
import { setTimeZone } from '../support/timeZone';

let phone;

function returnToAppAt(time) {
  act(() => {
    phone.appState.setState('background');
    phone.clock.set(time);
    phone.appState.setState('active');
  });
}

async function startSessionAt(time) {
  phone.clock.set(time);
  await phone.launch();
  await phone.press('Start Free Session');
  await logShots(phone, 11, ['Make']);
}

async function finishSessionAt(time) {
  returnToAppAt(time);
  await phone.press('Miss');
  await finishAndReturnHome(phone);
}

beforeEach(async () => {
  setTimeZone('America/Los_Angeles');
  phone = createPhone(await createAccount());
});

test('a session that crosses midnight stays on the day that it started', async () => {
  await startSessionAt('2027-01-07T23:50-08:00');

  await finishSessionAt('2027-01-08T00:10-08:00');

  expect(await phone.findByText('Yesterday · 20 min')).toBeOnTheScreen();
});

test.each([
  ['starts', '2027-03-14T01:50-08:00', '2027-03-14T03:10-07:00'],
  ['ends', '2026-11-01T01:50-07:00', '2026-11-01T01:10-08:00'],
])(
  'a session lasts its elapsed time when daylight saving %s',
  async (change, startTime, endTime) => {
    await startSessionAt(startTime);

    await finishSessionAt(endTime);

    expect(await phone.findByText('Today · 20 min')).toBeOnTheScreen();
  },
);

test('days follow a change of time zone without a relaunch', async () => {
  await startSessionAt('2027-01-07T20:00-08:00');
  await finishSessionAt('2027-01-07T20:20-08:00');
  returnToAppAt('2027-01-08T12:00-08:00');
  await phone.findByText('Yesterday · 20 min');

  // It is 8 January in both zones, and in London the session started at 04:00 that day.
  setTimeZone('Europe/London');
  returnToAppAt('2027-01-08T20:00Z');

  expect(await phone.findByText('Today · 20 min')).toBeOnTheScreen();
});

test('a session lasts its elapsed time when the time zone changes in mid-session', async () => {
  await startSessionAt('2027-01-08T18:00-08:00');
  setTimeZone('Pacific/Honolulu');

  await finishSessionAt('2027-01-08T16:20-10:00');

  expect(await phone.findByText('Today · 20 min')).toBeOnTheScreen();
});

test('a session stays listed when a clock that was a day fast is corrected', async () => {
  await startSessionAt('2027-01-09T18:00-08:00');
  await finishSessionAt('2027-01-09T18:20-08:00');

  returnToAppAt('2027-01-08T18:30-08:00');

  expect(await phone.findByText('Tomorrow · 20 min')).toBeOnTheScreen();
});

test('a clock set back in mid-session gives no negative duration', async () => {
  await startSessionAt('2027-01-08T18:00-08:00');
  returnToAppAt('2027-01-08T18:20-08:00');
  await phone.press('Make');

  await finishSessionAt('2027-01-08T15:00-08:00');

  expect(await phone.findByText('Today · 20 min')).toBeOnTheScreen();
});

test('a Finish forgotten overnight ends the session at its last shot', async () => {
  await startSessionAt('2027-01-07T18:00-08:00');
  returnToAppAt('2027-01-07T18:20-08:00');
  await phone.press('Make');

  returnToAppAt('2027-01-08T07:00-08:00');
  await phone.press('Finish this session');
  await phone.press('Done');

  expect(await phone.findByText('Yesterday · 20 min')).toBeOnTheScreen();
});
