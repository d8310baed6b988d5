import { captureFallbackStates, launchOnDashboard, launchOnSmallTeam } from '../steps/coach.mjs';

async function launchOnPlayerDetail(app) {
  const { players } = await launchOnDashboard(app);
  await app.tap(players.maya.displayName);
}

export const scenarios = {
  async full(app) {
    await launchOnPlayerDetail(app);
    await app.capture('full');
    await app.tap('More options');
    await app.capture('menu');
    await app.tap('Remove from team');
    await app.capture('remove-dialog');
    await app.tap('Cancel');
    await app.capture('sessions', { scrollTo: 'Weak spot' });
    await app.tap(/ min, \d+ of \d+/);
    await app.capture('session');
    await app.tap('Back');
    await app.goOffline();
    await app.capture('offline', { scrollTo: 'Maya O.' });
  },

  async extreme(app) {
    await launchOnDashboard(app, 'extremeCoach');
    await app.tap('Team Stats');
    await app.tap('Rank 1,');
    await app.capture('extreme');
  },

  async empty(app, seeder) {
    const { team, player } = await launchOnSmallTeam(app, seeder);
    await app.tap(player.displayName);
    await app.capture('empty');
    await seeder.callFunction(player, 'leaveTeam', { teamId: team.id });
    await app.waitForText('This player is no longer on the team');
    await app.capture('gone');
  },

  fallback: (app) => captureFallbackStates(app, 'reads:sessions', launchOnPlayerDetail),
};
