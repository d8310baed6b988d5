export const scenarios = {
  async states(app, seeder) {
    await app.launch(await seeder.createUser({ email: 'maya@example.com' }));
    await app.tap('Settings');
    await app.tap('Edit profile');
    await app.waitForText('Display name');
    await app.capture('full');

    await app.failRequests('profile');
    await app.fill('Display name', 'Maya Okafor');
    await app.tap('Save');
    await app.waitForText("Couldn't reach Spotup");
    await app.capture('error');

    await app.tap('Back');
    await app.capture('discard');
  },
};
