import { BUILT_IN_WORKOUTS } from '../../../constants/builtInWorkouts.js';
import { logSet, logShots, startAssignedSession, startFreeSession } from '../steps/liveSession.mjs';

const SESSION_DURATION_MS = 24 * 60_000;

async function finishSession(app) {
  await app.advanceClock(SESSION_DURATION_MS);
  await app.tap('Finish');
  await app.waitForText('By zone');
}

export const scenarios = {
  async free(app, seeder) {
    await startFreeSession(app, seeder);
    await logShots(app, 11, ['Make', 'Miss', 'Make']);
    await logSet(app, 4, { attempts: 20, makes: 9 });
    await finishSession(app);
    await app.capture('free');

    await app.tap('Done');
    await app.goOffline();
    await app.tap('Start Free Session');
    await logSet(app, 8, { attempts: 25, makes: 19 });
    await finishSession(app);
    await app.capture('offline');
    await app.failRequests('uploads');
    await app.goOnline();
    await app.waitForText('Retry');
    await app.capture('error');
  },

  async assigned(app, seeder) {
    await startAssignedSession(app, seeder);
    await logSet(app, 9, { attempts: 20, makes: 12 });
    await logSet(app, 11, { attempts: 5, makes: 1 });
    await finishSession(app);
    await app.capture('partial');
    await app.capture('partial-end', { scrollTo: 'end' });

    await app.tap('Done');
    await app.tap('Resume Corner Threes');
    await logSet(app, 13, { attempts: 20, makes: 9 });
    await logSet(app, 8, { attempts: 20, makes: 16 });
    await finishSession(app);
    await app.capture('resumed');
    await app.capture('resumed-end', { scrollTo: 'end' });
  },

  async personalBest(app, seeder) {
    const player = await seeder.createUser();
    const workout = BUILT_IN_WORKOUTS.find(({ id }) => id === 'five-spot-threes');
    await seeder.createSessions([{ player, workout, endedAt: seeder.getTime(-3, 18) }]);
    await app.launch(player);
    await app.tap('Workouts');
    await app.tap('Start Five-Spot Threes');
    for (const [zoneId, makes] of Object.entries({ 9: 12, 10: 8, 11: 11, 12: 5, 13: 13 })) {
      await logSet(app, zoneId, { attempts: 20, makes });
    }
    await finishSession(app);
    await app.waitForText('Personal best');
    await app.capture('personal-best');
  },

  async extreme(app) {
    await app.launch('extremePlayer');
    await app.tap('Resume Wednesday');
    await logSet(app, 9, { attempts: 100, makes: 100 });
    await finishSession(app);
    await app.capture('extreme');
    await app.capture('extreme-drills', { scrollTo: 'double screen #103' });
  },
};
