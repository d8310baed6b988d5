import { launchOnLoadedDashboard, openTeamFromHome, seedSmallTeam } from '../steps/coach.mjs';

export const scenarios = {
  async full(app) {
    const { assignments } = await launchOnLoadedDashboard(app);
    await app.tap(/Due today/);
    await app.waitForText('Not started');
    await app.capture('full');
    await app.capture('drills', { scrollTo: 'end' });
    await app.tap('Back');
    await app.tap(assignments.overdue.workout.name);
    await app.waitForText('Late');
    await app.capture('late');
    await app.tap('More options');
    await app.capture('menu');
    await app.tap('Delete assignment');
    await app.capture('delete-dialog');
    await app.goOffline();
    await app.tap('Delete');
    await app.capture('delete-offline');
    await app.tap('Cancel');
    await app.capture('offline');
  },

  async extreme(app) {
    // The emulator first answers the dashboard's session queries for 100 players.
    app.context.setDefaultTimeout(60_000);
    await launchOnLoadedDashboard(app, 'extremeCoach');
    await app.tap(/Due today/);
    await app.waitForText('Not started');
    await app.capture('extreme');
  },

  async empty(app, seeder) {
    const { coach, team, player } = await seedSmallTeam(seeder);
    const assignment = await seeder.createAssignment(team);
    await seeder.callFunction(player, 'leaveTeam', { teamId: team.id });
    await app.launch(coach);
    await openTeamFromHome(app, team);
    await app.tap(assignment.workout.name);
    await app.waitForText('No one has this workout');
    await app.capture('empty');
    await seeder.callFunction(coach, 'deleteAssignment', { assignmentId: assignment.id });
    await app.waitForText('This assignment no longer exists');
    await app.capture('gone');
  },

  async loading(app) {
    await launchOnLoadedDashboard(app);
    await app.hangRequests('reads:progress');
    await app.tap(/Due today/);
    await app.capture('loading');
    await app.goOffline();
    await app.capture('offline-uncached');
  },

  async error(app) {
    await launchOnLoadedDashboard(app);
    await app.failRequests('reads:progress');
    await app.tap(/Due today/);
    await app.waitForText("Couldn't load this assignment");
    await app.capture('error');
  },
};
