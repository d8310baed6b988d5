import { logShots } from '../steps/liveSession.mjs';

async function openSettings(app, account) {
  await app.launch(account);
  await app.tap('Settings');
  await app.waitForText('Share free sessions');
}

async function logOfflineSession(app) {
  await app.tap('Start Free Session');
  await app.goOffline();
  await logShots(app, 11, ['Make']);
  await app.tap('Finish');
  await app.tap('Done');
}

export const scenarios = {
  async full(app) {
    await openSettings(app, 'player');
    await app.capture('full');
    await app.capture('end', { scrollTo: 'end' });

    await app.tap('Sign out');
    await app.capture('sign-out');
    await app.tap('Stay signed in');

    await app.tap('Leave');
    await app.capture('leave-team');
    await app.goOffline();
    await app.tap('Leave team');
    await app.capture('leave-team-offline');
    await app.tap('Cancel');

    await app.tap('Share free sessions');
    await app.waitForText("You're offline");
    await app.capture('offline', { scrollTo: 'Share free sessions' });

    await app.goOnline();
    await app.waitForTextToDisappear("You're offline");
    await app.tap('Share free sessions');
    await app.capture('sharing-pending', { scrollTo: 'Share free sessions' });
  },

  async unsynced(app, seeder) {
    await openSettings(app, await seeder.createUser());
    await app.capture('empty');

    await app.tap('Home');
    await logOfflineSession(app);
    await app.tap('Settings');
    await app.tap('Sign out');
    await app.capture('sign-out-offline');
  },

  async storageFull(app, seeder) {
    await openSettings(app, await seeder.createUser());
    await app.waitForText('not on a team yet');
    await app.tap('Home');
    await app.setStorageFull();
    await logOfflineSession(app);
    await app.tap('Settings');
    await app.tap('Sign out');
    await app.waitForText('out of storage');
    await app.capture('sign-out-storage-full');
  },

  async signingOut(app, seeder) {
    await openSettings(app, await seeder.createUser());
    // Firebase Auth queues signOut behind the account lookup that it sends at launch.
    await app.hangRequests('accounts:lookup');
    await app.relaunch();
    await app.tap('Settings');
    await app.tap('Sign out');
    await app.tap('Sign out now');
    await app.waitForText('Signing out');
    await app.capture('signing-out');
  },

  async longest(app) {
    await openSettings(app, 'extremeCoach');
    await app.capture('longest');

    await app.tap('Delete account');
    await app.capture('delete-account');
    await app.failRequests('deleteAccount');
    await app.tap('Delete everything');
    await app.waitForText("Deletion didn't finish");
    await app.capture('deletion-interrupted');

    await app.hangRequests('deleteAccount');
    await app.tap('Finish deleting');
    await app.capture('deleting');
  },
};
