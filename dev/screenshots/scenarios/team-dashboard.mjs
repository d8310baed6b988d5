import { captureFallbackStates, launchOnDashboard } from '../steps/coach.mjs';

export const scenarios = {
  async full(app) {
    await launchOnDashboard(app);
    await app.waitForText(/in 7 days/);
    await app.capture('full');
    await app.tap('Regenerate code');
    await app.capture('regenerate-dialog');
    await app.tap('Cancel');
    await app.tap('More options');
    await app.capture('menu');
    await app.tap('Delete team');
    await app.capture('delete-dialog');
    await app.tap('Cancel');
    await app.capture('more-assignments', { scrollTo: 'Was due' });
    await app.capture('roster', { scrollTo: 'end' });
    await app.goOffline();
    await app.tap('Copy code');
    await app.capture('offline', { scrollTo: 'Not live' });
  },

  async empty(app, seeder) {
    const coach = await seeder.createUser();
    const team = await seeder.createTeam(coach);
    await app.launch(coach);
    await app.tap(team.name);
    await app.waitForText('Share your code to add players');
    await app.capture('empty');
    await seeder.createPlayer(team, { displayName: 'Sam T.' });
    await app.waitForText('No assigned shots');
    await app.capture('no-assignments');
    await seeder.callFunction(coach, 'deleteTeam', { teamId: team.id });
    await app.waitForText('This team no longer exists');
    await app.capture('gone');
  },

  async extreme(app) {
    await launchOnDashboard(app, 'extremeCoach');
    await app.waitForText(/^Walk-on \d+, No assigned shots/);
    await app.capture('extreme');
    await app.capture('extreme-roster', { scrollTo: 'Roster' });
  },

  fallback: (app) =>
    captureFallbackStates(app, 'reads:teams', async () => {
      const { team } = await app.launch('coach');
      await app.tap(team.name);
    }),
};
