async function openJoinTeam(app, user) {
  await app.launch(user);
  await app.tap('Teams');
  await app.tap('Join Team');
  await app.waitForText('Paste code');
}

export const scenarios = {
  async lookup(app, seeder) {
    await openJoinTeam(app, await seeder.createUser());
    await app.capture('empty');

    await app.fill('Join code', 'k7m');
    await app.capture('typing');

    await app.fill('Join code', 'See you at practice');
    await app.capture('paste-rejected');

    await app.fill('Join code', 'K7MO4X');
    await app.waitForText('Code not found');
    await app.capture('not-found');

    await app.failRequests('lookupCode', 'rate-limited');
    await app.fill('Join code', 'K7MQ4Y');
    await app.waitForText('wrong codes');
    await app.capture('error');

    await app.hangRequests('lookupCode');
    await app.tap('Retry');
    await app.capture('loading');

    await app.goOffline();
    await app.capture('offline');
  },

  async found(app, seeder) {
    const team = await seeder.createTeam(await seeder.createUser());
    await openJoinTeam(app, await seeder.createUser());
    await app.fill('Join code', team.joinCode);
    await app.waitForText('Is this your team?');
    await app.capture('full');

    await app.tap(`Join ${team.name}`);
    await app.waitForText('You play on');
    await app.capture('joined', { screen: 'teams' });
  },

  async longest(app, seeder) {
    const coach = await seeder.createUser({ shareFreeSessions: true });
    const team = await seeder.createTeam(coach, {
      name: 'Westmoreland Mountaineers Women’s Alumni',
    });
    await openJoinTeam(app, coach);
    await app.fill('Join code', team.joinCode);
    await app.waitForText('Is this your team?');
    await app.capture('longest');

    await app.tap('Join this team');
    await app.waitForText('Already a member');
    await app.capture('already-member');
  },
};
