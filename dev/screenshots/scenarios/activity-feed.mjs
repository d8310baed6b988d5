import { captureFallbackStates, launchOnDashboard, launchOnSmallTeam } from '../steps/coach.mjs';

async function launchOnFeed(app, accountName) {
  await launchOnDashboard(app, accountName);
  await app.tap('Activity Feed');
}

export const scenarios = {
  async full(app) {
    await launchOnFeed(app);
    await app.capture('full');
    await app.goOffline();
    await app.capture('offline');
  },

  async extreme(app) {
    await launchOnFeed(app, 'extremeCoach');
    await app.capture('extreme');
  },

  async empty(app, seeder) {
    const { team, player } = await launchOnSmallTeam(app, seeder);
    await seeder.callFunction(player, 'leaveTeam', { teamId: team.id });
    await app.tap('Activity Feed');
    await app.waitForText('No activity yet');
    await app.capture('empty');
  },

  fallback: (app) => captureFallbackStates(app, 'reads:events', launchOnFeed),
};
