import dayjs from 'dayjs';

import { dropNextResponse } from '../steps/callables.mjs';
import { openTeamFromHome, seedSmallTeam } from '../steps/coach.mjs';

const LARGEST_WORKOUT = {
  name: 'Wednesday Morning Championship Marathons',
  drills: Array(20).fill({
    name: 'Movement threes off a staggered backdoor',
    zoneIds: [9, 10, 11, 12, 13],
    repTarget: 500,
    makeTarget: 500,
  }),
};

async function openBuilder(app, team) {
  await openTeamFromHome(app, team);
  await app.tap('New Workout');
}

async function tapDays(app, dayOffsets) {
  for (const dayOffset of dayOffsets) {
    await app.tap(new RegExp(`${dayjs().add(dayOffset, 'day').format('MMM D')}\\b`));
  }
}

export const scenarios = {
  async full(app) {
    await openBuilder(app, (await app.launch('coach')).team);
    await app.waitForText('All players (9)');
    await app.capture('empty');
    await app.tap('Save and assign');
    await app.capture('invalid');

    await app.fill('Workout name', 'Corner Threes');
    await app.tap('Add drill');
    await app.capture('drill-new');
    await app.fill('Makes (optional)', '25');
    await app.tap('Save drill');
    await app.capture('drill-invalid');
    await app.tap('Left corner 3');
    await app.tap('Right corner 3');
    await app.fill('Drill name', 'Catch and shoot');
    await app.fill('Shots', '40');
    await app.capture('drill-filled');
    await app.tap('Close sheet');
    await app.capture('drill-discard-dialog');
    await app.tap('Keep editing');
    await app.tap('Save drill');
    await app.tap('Add drill');
    await app.tap('Free throw');
    await app.tap('Save drill');

    await app.tap('Due date');
    await app.capture('date-picker');
    await app.tap('Done');
    await app.capture('full', { scrollTo: 'Workout name' });
    await app.tap('Options for Catch and shoot');
    await app.capture('drill-menu');
    await app.tap('Remove drill');
    await app.capture('drill-remove-dialog');
    await app.tap('Cancel');
    await app.tap('Close');
    await app.capture('discard-dialog');
  },

  async repeat(app) {
    const { team, players } = await app.launch('coach');
    await openBuilder(app, team);
    await app.tap('Use a built-in workout');
    await app.capture('built-in');
    await app.tap('Form Shooting');
    await app.tap('Choose players');
    await app.tap(players.dev.displayName);
    await app.tap(players.jo.displayName);
    await app.capture('players');
    await app.tap('Done');
    await app.tap('Repeat');
    await tapDays(app, [0, 3, 5]);
    await app.capture('repeat', { scrollTo: 'end' });

    await app.failRequests('createAssignment');
    await app.tap('Save and assign');
    await app.waitForText("Couldn't reach Spotup");
    await app.capture('error');
    await app.goOffline();
    await app.tap('Save and assign');
    await app.capture('offline');
    await app.goOnline();
    await app.restoreRequests();
    await app.waitForText('Assigned workouts can be duplicated');
    await app.tap('Save and assign');
    await app.capture('saving');
  },

  async extreme(app, seeder) {
    const { coach, team } = await seedSmallTeam(seeder);
    await seeder.createAssignment(team, { workout: LARGEST_WORKOUT });
    await app.launch(coach);
    await openTeamFromHome(app, team);
    await app.tap(LARGEST_WORKOUT.name);
    await app.tap('More options');
    await app.tap('Duplicate');
    await app.capture('extreme');
    await app.capture('drill-limit', { scrollTo: 'end' });
  },

  async newTeam(app, seeder) {
    const coach = await seeder.createUser({ displayName: 'Coach Rivera' });
    const team = await seeder.createTeam(coach);
    await app.launch(coach);
    await openBuilder(app, team);
    await app.tap('Choose players');
    await app.capture('no-players');
    await app.tap('Done');
    await app.tap('All players');

    await app.tap('Use a built-in workout');
    await app.tap('Form Shooting');
    await app.tap('Repeat');
    await tapDays(app, [1, 2, 4]);
    function failLaterSaves(response) {
      const isFirstSave =
        response.request().method() === 'POST' && response.url().endsWith('/createAssignment');
      if (isFirstSave) app.failRequests('createAssignment');
    }
    app.page.on('response', failLaterSaves);
    await app.tap('Save and assign');
    await app.waitForText('of 3 days assigned');
    await app.capture('partly-saved', { scrollTo: 'end' });
    app.page.off('response', failLaterSaves);
    await app.restoreRequests();

    await tapDays(app, [2, 4]);
    await app.capture('unconfirmed-day-removed', { scrollTo: 'end' });
    await tapDays(app, [2, 4]);
    await app.fill('Workout name', 'Friday Form');
    await app.tap('Save and assign');
    await app.waitForText('Earlier version assigned');
    await app.capture('earlier-version-days');
  },

  async lostResponse(app, seeder) {
    const { coach, team } = await seedSmallTeam(seeder);
    await app.launch(coach);
    await openBuilder(app, team);
    await app.tap('Use a built-in workout');
    await app.tap('Form Shooting');
    await dropNextResponse(app, 'createAssignment');
    await app.tap('Save and assign');
    await app.waitForText("Couldn't reach Spotup");
    await app.tap('Close');
    await app.capture('unconfirmed-discard-dialog');
    await app.tap('Keep editing');

    await app.fill('Workout name', 'Friday Form');
    await app.tap('Save and assign');
    await app.waitForText('Earlier version assigned');
    await app.capture('earlier-version');
  },
};
