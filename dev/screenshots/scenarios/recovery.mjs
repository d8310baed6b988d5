import { logShots, startFreeSession } from '../steps/liveSession.mjs';

export const scenarios = {
  async error(app, seeder) {
    await startFreeSession(app, seeder);
    await logShots(app, 11, ['Make']);
    // The session clock's next tick throws.
    await app.setRenderFailing();
    await app.waitForText('Something went wrong');
    await app.capture('error');
  },
};
