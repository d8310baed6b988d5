export const scenarios = {
  async full(app) {
    await app.launch('playerCoach');
    await app.tap('Teams');
    await app.waitForText(/to do|caught up/);
    await app.capture('full');

    await app.goOffline();
    await app.capture('offline');
  },

  async player(app) {
    await app.launch('player');
    await app.tap('Teams');
    await app.waitForText('to do');
    await app.capture('player');
  },

  async longest(app) {
    await app.launch('extremePlayer');
    await app.tap('Teams');
    await app.waitForText('to do');
    await app.capture('longest');
  },

  async empty(app, seeder) {
    await app.launch(await seeder.createUser());
    await app.tap('Teams');
    await app.waitForText('Train with your team');
    await app.capture('empty');
  },

  async loading(app, seeder) {
    await app.hangRequests('reads:memberships');
    await app.launch(await seeder.createUser());
    await app.tap('Teams');
    await app.capture('loading');

    await app.goOffline();
    await app.capture('offline-uncached');
    await app.tap('Settings');
    await app.capture('offline-uncached', { screen: 'settings' });
  },

  async error(app, seeder) {
    await app.failRequests('reads:memberships');
    await app.launch(await seeder.createUser());
    await app.tap('Teams');
    await app.capture('error');
    await app.tap('Settings');
    await app.capture('error', { screen: 'settings' });
  },
};
