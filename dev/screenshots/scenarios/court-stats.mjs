import { launchWithHistory } from '../steps/history.mjs';

export const scenarios = {
  async full(app) {
    const { team } = await launchWithHistory(app, 'player');
    await app.tap('Stats');
    await app.waitForText('Filter by team');
    await app.capture('full');
    await app.tap('Filter by team');
    await app.capture('team-sheet');
    await app.tap(team.name);
    await app.capture('team');
    await app.tap('All time');
    await app.page.getByRole('switch').click();
    await app.capture('vs-pros');
    await app.capture('full-end', { scrollTo: 'end' });
  },

  async empty(app, seeder) {
    await app.launch(await seeder.createUser());
    await app.tap('Stats');
    await app.capture('empty');
  },

  async lowSample(app, seeder) {
    const player = await seeder.createPlayer(await seeder.createTeam(await seeder.createUser()));
    const zoneTotalsByDaysAgo = {
      9: { 11: { attempts: 8, makes: 3 }, 9: { attempts: 4, makes: 1 } },
      30: { 11: { attempts: 6, makes: 3 } },
      37: { 8: { attempts: 30, makes: 21 } },
    };
    await seeder.createSessions(
      Object.entries(zoneTotalsByDaysAgo).map(([daysAgo, zoneTotals]) => ({
        player,
        zoneTotals,
        endedAt: seeder.getTime(-daysAgo, 18),
      })),
    );
    await launchWithHistory(app, player);
    await app.tap('Stats');
    await app.capture('low-sample');
    await app.capture('low-sample-end', { scrollTo: 'end' });
    await app.tap('7 days');
    await app.capture('empty-period');
    await app.tap('Filter by team');
    await app.tap('Northside Varsity');
    await app.capture('empty-team');
  },

  async extreme(app) {
    await launchWithHistory(app, 'extremePlayer');
    await app.tap('Stats');
    await app.capture('extreme');
    await app.capture('extreme-end', { scrollTo: 'end' });
    await app.tap('Filter by team');
    await app.capture('extreme-team-sheet');
  },
};
