import { launchOnLoadedDashboard, openTeamFromHome, seedSmallTeam } from '../steps/coach.mjs';

export const scenarios = {
  async full(app) {
    await launchOnLoadedDashboard(app);
    await app.tap('Past assignments');
    await app.capture('full');
    await app.goOffline();
    await app.capture('offline');
  },

  async empty(app, seeder) {
    const { coach, team } = await seedSmallTeam(seeder);
    await app.launch(coach);
    await openTeamFromHome(app, team);
    await app.tap('Past assignments');
    await app.capture('empty');
    await seeder.callFunction(coach, 'deleteTeam', { teamId: team.id });
    await app.waitForText('This team no longer exists');
    await app.capture('team-gone');
  },

  async paged(app, seeder) {
    const { coach, team } = await seedSmallTeam(seeder);
    for (let dayOffset = -40; dayOffset < -19; dayOffset += 1) {
      await seeder.createAssignment(team, { dueDate: seeder.getDate(dayOffset) });
    }
    await app.launch(coach);
    await openTeamFromHome(app, team);
    await app.tap('Past assignments');
    await app.capture('paged', { scrollTo: 'end' });
    await app.goOffline();
    await app.tap('Show older');
    await app.capture('paged-offline', { scrollTo: 'end' });
  },

  async loading(app) {
    await launchOnLoadedDashboard(app);
    await app.hangRequests('reads:assignments');
    await app.tap('Past assignments');
    await app.capture('loading');
  },

  async error(app) {
    await launchOnLoadedDashboard(app);
    await app.failRequests('reads:assignments');
    await app.tap('Past assignments');
    await app.waitForText("Couldn't load past assignments");
    await app.capture('error');
  },
};
