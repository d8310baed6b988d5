import { launchWithHistory } from '../steps/history.mjs';

export const scenarios = {
  async full(app) {
    await launchWithHistory(app, 'player');
    await app.waitForText('Due today');
    await app.capture('full');
    await app.capture('full-end', { scrollTo: 'end' });
    await app.goOffline();
    await app.capture('offline', { scrollTo: 'Offline.' });
  },

  async empty(app, seeder) {
    await app.launch(await seeder.createUser({ displayName: 'Maya' }));
    await app.waitForText('No shots yet');
    await app.capture('empty');
  },

  async newTeamPlayer(app, seeder) {
    const team = await seeder.createTeam(await seeder.createUser());
    const player = await seeder.createPlayer(team);
    await seeder.createAssignment(team, { dueDate: seeder.getDate(0) });
    await app.launch(player);
    await app.waitForText('Due today');
    await app.capture('new-team-player');
  },

  async coach(app) {
    const { team } = await app.launch('coach');
    await app.waitForText(team.name);
    await app.capture('coach');
  },

  async playerCoach(app) {
    await launchWithHistory(app, 'playerCoach');
    await app.waitForText('Coaching');
    await app.capture('player-coach', { scrollTo: 'end' });
  },

  async extreme(app) {
    await launchWithHistory(app, 'extremePlayer');
    await app.waitForText('Due today');
    await app.capture('extreme');
    await app.capture('extreme-end', { scrollTo: 'end' });
  },
};
