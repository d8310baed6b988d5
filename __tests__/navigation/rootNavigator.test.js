import { createAccount } from '../support/fixtures';
import { launchPhone } from '../support/phone';

const HOME_TAB = { name: 'Home', selected: true };

test('shows no tabs to a signed-out user', async () => {
  const phone = await launchPhone();

  expect(phone.queryAllByRole('tab')).toHaveLength(0);
});

test('opens on Home for a user with a profile', async () => {
  const phone = await launchPhone(await createAccount());

  expect(phone.getByRole('tab', HOME_TAB)).toBeOnTheScreen();
});

test('opens on Home for a returning user who is offline', async () => {
  const phone = await launchPhone(await createAccount());
  await phone.goOffline();

  await phone.relaunch();

  expect(await phone.findByRole('tab', HOME_TAB)).toBeOnTheScreen();
});

test('keeps the navigation state of two apps apart', async () => {
  const firstPhone = await launchPhone(await createAccount());
  const secondPhone = await launchPhone(await createAccount());

  await firstPhone.openTab('History');

  expect(firstPhone.getByRole('tab', { name: 'History' })).toBeSelected();
  expect(secondPhone.getByRole('tab', { name: 'Home' })).toBeSelected();
});
