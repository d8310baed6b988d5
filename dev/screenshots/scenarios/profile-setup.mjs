export const scenarios = {
  async states(app, seeder) {
    await app.launch(await seeder.createUser({ hasProfile: false }));
    await app.waitForText("Who's shooting?");
    await app.capture('empty');

    await app.fill('Contact e-mail', 'maya@example');
    await app.tap('Continue');
    await app.waitForText('Enter a display name');
    await app.capture('invalid');

    await app.fill('Display name', 'Maya O.');
    await app.fill('Contact e-mail', 'maya@example.com');
    await app.capture('full');

    await app.goOffline();
    await app.tap('Continue');
    await app.waitForText("You're offline");
    await app.capture('offline');

    await app.goOnline();
    await app.hangRequests('profile');
    await app.fill('Display name', 'Maximiliana Wolfeschlegelstein');
    await app.tap('Continue');
    await app.capture('pending');
  },
};
