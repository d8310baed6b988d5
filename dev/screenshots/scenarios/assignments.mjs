import { seedSmallTeam } from '../steps/coach.mjs';

export const scenarios = {
  async full(app) {
    await app.launch('player');
    await app.waitForText('Due today');
    await app.capture('today-list', { screen: 'home', scrollTo: 'Overdue' });
    await app.tap('All assignments');
    await app.waitForText('Pending');
    await app.capture('full');
    await app.capture('completed', { scrollTo: 'end' });
    await app.goOffline();
    await app.capture('offline', { scrollTo: 'Not live' });
  },

  async extreme(app) {
    await app.launch('extremePlayer');
    await app.tap('All assignments');
    await app.waitForText('Pending');
    await app.capture('extreme');
  },

  async empty(app, seeder) {
    const { coach, team, player } = await seedSmallTeam(seeder);
    await app.launch(player);
    await app.tap('Teams');
    await app.tap(team.name);
    await app.waitForText('No assignments yet');
    await app.capture('empty');
    await seeder.callFunction(coach, 'removePlayer', { teamId: team.id, userId: player.id });
    await app.waitForText("You're no longer on this team");
    await app.capture('team-gone');
  },

  async loading(app) {
    await app.launch('player');
    await app.waitForText('Due today');
    await app.hangRequests('reads:progress');
    await app.tap('All assignments');
    await app.capture('loading-history', { scrollTo: 'end' });
  },

  async uncached(app, seeder) {
    await app.launch((await seedSmallTeam(seeder)).player);
    await app.waitForText("You're all caught up");
    await app.hangRequests('reads:progress');
    await app.tap('All assignments');
    await app.capture('loading');
    await app.goOffline();
    await app.capture('offline-uncached');
  },

  async error(app) {
    await app.failRequests('reads:progress');
    await app.launch('player');
    await app.waitForText("Couldn't load your assignments");
    await app.capture('today-error', { screen: 'home', scrollTo: 'Recent sessions' });
    await app.tap('All assignments');
    await app.capture('error');
  },
};
