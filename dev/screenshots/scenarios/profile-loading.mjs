import { getDeletedAccountReference } from '../../../functions/services/references.js';
import { firestore } from '../../seed/admin.mjs';

export const scenarios = {
  async loading(app, seeder) {
    await app.hangRequests('reads');
    await app.launch(await seeder.createUser());
    await app.waitForText('Sign out');
    await app.capture('loading');

    await app.goOffline();
    await app.waitForText("You're offline");
    await app.capture('offline');
  },

  async error(app, seeder) {
    await app.failRequests('reads:users');
    await app.launch(await seeder.createUser());
    await app.waitForText("Couldn't load your profile");
    await app.capture('error');
  },

  async denied(app, seeder) {
    const user = await seeder.createUser();
    await getDeletedAccountReference(firestore, user.id).set({ deletedAt: new Date() });
    await app.launch(user);
    await app.waitForText("Can't open this account");
    await app.capture('denied');
  },
};
