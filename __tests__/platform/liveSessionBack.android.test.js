import { createAccount } from '../support/fixtures';
import { getSessionTotal, logShots } from '../support/liveSession';
import { launchPhone, pressAndroidBack } from '../support/phone';

let phone;

beforeEach(async () => {
  phone = await launchPhone(await createAccount());
  await phone.press('Start Free Session');
});

test('Back leaves an empty session without asking', async () => {
  pressAndroidBack();

  expect(await phone.findByLabelText('Start Free Session')).toBeOnTheScreen();
});

test('Back asks before it discards shots, and a second Back keeps them', async () => {
  await logShots(phone, 11, ['Make']);

  pressAndroidBack();
  await phone.findByText('Discard session?');
  pressAndroidBack();

  expect(phone.queryByText('Discard session?')).not.toBeOnTheScreen();
  expect(getSessionTotal(phone)).toBe('1 of 1, 100.0%');
});
