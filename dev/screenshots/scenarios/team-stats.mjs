import { captureFallbackStates, launchOnDashboard, launchOnSmallTeam } from '../steps/coach.mjs';

async function launchOnTeamStats(app, accountName) {
  await launchOnDashboard(app, accountName);
  await app.tap('Team Stats');
}

export const scenarios = {
  async full(app) {
    await launchOnTeamStats(app);
    await app.capture('full');
    await app.capture('ranking-shots', { scrollTo: 'Ranking' });
    await app.tap('FG%');
    await app.capture('ranking-percentage', { scrollTo: 'Ranking' });
    await app.goOffline();
    await app.capture('offline', { scrollTo: 'Team Stats' });
  },

  async extreme(app) {
    await launchOnTeamStats(app, 'extremeCoach');
    await app.capture('extreme');
    await app.capture('extreme-ranking', { scrollTo: 'Ranking' });
  },

  async empty(app, seeder) {
    await launchOnSmallTeam(app, seeder);
    await app.tap('Team Stats');
    await app.capture('empty');
  },

  fallback: (app) => captureFallbackStates(app, 'reads:sessions', launchOnTeamStats),
};
