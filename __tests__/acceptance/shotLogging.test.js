import { createAccount } from '../support/fixtures';
import { launchPhone } from '../support/phone';
import { finishSession, getSessionTotal, logShots, selectZone } from '../support/steps/liveSession';

let phone;

beforeEach(async () => {
  phone = await launchPhone(await createAccount());
  await phone.press('Start Free Session');
});

test('Acceptance check 2, Single shots: the summary shows zone 11 at 2/3, 66.7%', async () => {
  await logShots(phone, 11, ['Make', 'Miss', 'Make']);

  await finishSession(phone);

  const zone = phone.getByLabelText('Top 3, 2 of 3, 66.7%');
  expect(zone).toHaveTextContent(/66\.7%/);
  expect(zone).toHaveTextContent(/2\/3/);
});

test('Acceptance check 3, Set validation: 12 makes of 10 attempts is blocked, and 7 of 10 is saved', async () => {
  await selectZone(phone, 11);
  await phone.press('Set');
  await phone.typeText('Attempts', '10');
  await phone.typeText('Makes', '12');

  expect(phone.getByText("Makes can't be more than attempts")).toBeOnTheScreen();
  expect(phone.getByLabelText('Save set')).toBeDisabled();

  await phone.typeText('Makes', '7');
  await phone.press('Save set');

  expect(phone.getByLabelText(/^Top 3, /)).toHaveTextContent('7/10');
  expect(getSessionTotal(phone)).toBe('7 of 10, 70.0%');
});

test('Acceptance check 4, Undo: only the last of 3 entries is removed, and the totals match', async () => {
  await logShots(phone, 11, ['Make', 'Miss']);
  await logShots(phone, 8, ['Make']);

  await phone.press(/^Undo/);

  expect(phone.getByLabelText('Free throw, no shots')).toBeOnTheScreen();
  expect(phone.getByLabelText('Top 3, 1 of 2, 50.0%')).toBeOnTheScreen();
  expect(getSessionTotal(phone)).toBe('1 of 2, 50.0%');
});
