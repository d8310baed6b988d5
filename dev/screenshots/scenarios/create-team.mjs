import { dropNextResponse } from '../steps/callables.mjs';

export const scenarios = {
  async states(app, seeder) {
    await app.launch(await seeder.createUser());
    await app.tap('Teams');
    await app.tap('Create Team');
    await app.waitForText("You'll be its coach.");
    await app.capture('empty');

    await app.tap('Create team');
    await app.waitForText('Enter a team name');
    await app.capture('invalid');

    await app.fill('Team name', 'Northside Varsity');
    await app.capture('full');

    await app.tap('Close');
    await app.capture('discard');
    await app.tap('Keep editing');

    await app.fill('Team name', 'Westmoreland Mountaineers Women’s Alumni');
    await app.failRequests('createTeam', 'too-many-teams');
    await app.tap('Create team');
    await app.waitForText('Leave or delete one first');
    await app.capture('error');

    await app.goOffline();
    await app.tap('Create team');
    await app.waitForText("You're offline");
    await app.capture('offline');
  },

  async lostResponse(app, seeder) {
    await app.launch(await seeder.createUser());
    await app.tap('Teams');
    await app.tap('Create Team');
    await app.fill('Team name', 'Northside Varsity');
    await dropNextResponse(app, 'createTeam');
    await app.tap('Create team');
    await app.waitForText("Couldn't reach Spotup");

    await app.fill('Team name', 'Westmoreland Mountaineers Women’s Alumni');
    await app.tap('Create team');
    await app.waitForText('Team already created');
    await app.capture('earlier-name');
  },
};
