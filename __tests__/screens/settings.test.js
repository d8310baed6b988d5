/** @cloud-functions */
import { fireEvent, waitFor } from '@testing-library/react-native';

import { hasAuthUser, readDocument, writeDocument } from '../support/admin';
import { dropNextRequest, dropNextResponse } from '../support/callableFaults';
import { createAccount, createPlayer, createStoredSession, createTeam } from '../support/fixtures';
import { createPhone, launchPhone } from '../support/phone';
import { waitForCompleteHistory } from '../support/steps/history';
import { finishAndReturnHome, logShots } from '../support/steps/liveSession';
import { listUserKeys } from '../support/sync/storedRecords';

const SHARING_LABEL = 'Share free sessions';

let account;

beforeEach(async () => {
  account = await createAccount();
});

async function openSettings(user = account) {
  const phone = await launchPhone(user);
  await phone.openTab('Settings');
  await phone.findByLabelText(SHARING_LABEL);
  return phone;
}

function setSwitch(phone, label, value) {
  fireEvent(phone.getByLabelText(label), 'valueChange', value);
}

async function confirmDeletion(phone) {
  await phone.press('Delete account');
  await phone.press('Delete everything');
}

async function expectSignedOutWithoutData(phone) {
  await phone.findByLabelText('Sign in');
  expect(await listUserKeys({ storage: phone.storage, userId: account.id })).toEqual([]);
}

describe('the sharing switch', () => {
  test('changes only once the server confirms', async () => {
    const phone = await openSettings();

    setSwitch(phone, SHARING_LABEL, true);

    expect(phone.getByLabelText(SHARING_LABEL)).not.toBeChecked();
    await waitFor(() => expect(phone.getByLabelText(SHARING_LABEL)).toBeChecked());
  });

  test('is stored in the profile', async () => {
    const phone = await openSettings();

    setSwitch(phone, SHARING_LABEL, true);

    await waitFor(() => expect(phone.getByLabelText(SHARING_LABEL)).toBeChecked());
    expect(await readDocument(`users/${account.id}`)).toMatchObject({ shareFreeSessions: true });
  });

  describe('turned on offline', () => {
    let phone;

    beforeEach(async () => {
      phone = await openSettings();
      await phone.goOffline();
      setSwitch(phone, SHARING_LABEL, true);
      await phone.findByText("You're offline");
    });

    test('stays off', () => {
      expect(phone.getByLabelText(SHARING_LABEL)).not.toBeChecked();
    });

    test('loses its offline message when the connection returns', async () => {
      await phone.goOnline();

      await waitFor(() => expect(phone.queryByText("You're offline")).not.toBeOnTheScreen());
    });
  });
});

test('keeps haptics off after a relaunch', async () => {
  const phone = await openSettings();
  setSwitch(phone, 'Haptics', false);

  await phone.relaunch();
  await phone.openTab('Settings');

  await waitFor(() => expect(phone.getByLabelText('Haptics')).not.toBeChecked());
});

test('exports the sessions through the share sheet', async () => {
  await createStoredSession(account);
  const phone = await launchPhone(account);
  await waitForCompleteHistory(phone);
  await phone.openTab('Settings');

  await phone.press('Export sessions');

  expect(phone.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]);
});

test('leaves a team after confirmation', async () => {
  const team = await createTeam(account);
  const player = await createPlayer(team);
  const phone = await openSettings(player);

  await phone.press(`Leave ${team.name}`);
  await phone.press('Leave team');

  expect(await phone.findByText("You're not on a team yet")).toBeOnTheScreen();
});

describe('Edit Profile', () => {
  async function editDisplayName(displayName) {
    const phone = await openSettings();
    await phone.press(/^Edit profile, /);
    await phone.typeText('Display name', displayName);
    return phone;
  }

  test('shows a saved name in Settings', async () => {
    const phone = await editDisplayName('Maya O.');

    await phone.press('Save');

    expect(await phone.findByLabelText('Edit profile, Maya O.')).toBeOnTheScreen();
  });

  test('asks before it discards an edit', async () => {
    const phone = await editDisplayName('Maya O.');

    await phone.press('Back');
    await phone.press('Discard');

    expect(await phone.findByLabelText(`Edit profile, ${account.displayName}`)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('clears every cache, and no screen refills one', async () => {
    await createTeam(account);
    const phone = await openSettings();
    await phone.findByText('Coach');

    await phone.press('Sign out');
    await phone.press('Sign out now');

    await expectSignedOutWithoutData(phone);
  });

  async function requestSignOutWithUnsyncedSession(phone) {
    await phone.goOffline();
    await phone.press('Start Free Session');
    await logShots(phone, 11, ['Make']);
    await finishAndReturnHome(phone);
    await phone.openTab('Settings');
    await phone.press('Sign out');
  }

  test('warns about an unsynced session', async () => {
    const phone = await launchPhone(account);

    await requestSignOutWithUnsyncedSession(phone);

    expect(await phone.findByText('1 session not synced yet')).toBeOnTheScreen();
  });

  test('does not count a discarded session as an unsynced one', async () => {
    const phone = await launchPhone(account);
    await phone.goOffline();
    await phone.press('Start Free Session');
    await logShots(phone, 11, ['Make']);
    await phone.press('Close');
    await phone.press('Discard');
    await phone.openTab('Settings');

    await phone.press('Sign out');

    expect(await phone.findByText('1 deletion not synced yet')).toBeOnTheScreen();
  });

  test('does not promise to keep a session that full storage could not hold', async () => {
    const phone = await launchPhone(account);
    jest.spyOn(phone.storage, 'multiSet').mockRejectedValue(new Error('database or disk is full'));

    await requestSignOutWithUnsyncedSession(phone);

    expect(await phone.findByText(/would lose unsynced work/)).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  test('names the coached teams that go too', async () => {
    await createTeam(account, { name: 'Eastside Hawks' });
    const phone = await openSettings();

    await phone.press('Delete account');

    expect(await phone.findByText(/team you coach goes too.*Eastside Hawks/)).toBeOnTheScreen();
  });

  test('removes the account from the server', async () => {
    const phone = await openSettings();

    await confirmDeletion(phone);

    await phone.findByLabelText('Sign in');
    expect(await hasAuthUser(account.id)).toBe(false);
  });

  test("removes the account's data from the phone", async () => {
    await createTeam(account);
    await createStoredSession(account);
    const phone = await openSettings();

    await confirmDeletion(phone);

    await expectSignedOutWithoutData(phone);
  });

  test('can be postponed when the request never reached the server', async () => {
    const phone = await openSettings();
    dropNextRequest('deleteAccount');
    await confirmDeletion(phone);

    await phone.press('Not now');

    expect(await phone.findByLabelText('Start Free Session')).toBeOnTheScreen();
  });

  test('clears the phone at the next launch when the response was lost', async () => {
    await createStoredSession(account);
    const phone = await openSettings();
    dropNextResponse('deleteAccount');
    await confirmDeletion(phone);
    await phone.findByText("Deletion didn't finish");

    await phone.relaunch();

    await expectSignedOutWithoutData(phone);
  });

  test('can be finished on another phone when the server was interrupted', async () => {
    await writeDocument(`deletedAccounts/${account.id}`, { deletedAt: new Date() });
    const phone = createPhone(account);
    await phone.launch();

    await phone.press('Finish deleting');
    await phone.press('Delete everything');

    await phone.findByLabelText('Sign in');
    expect(await hasAuthUser(account.id)).toBe(false);
  });
});
