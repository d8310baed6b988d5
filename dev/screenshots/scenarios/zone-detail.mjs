import { launchWithHistory } from '../steps/history.mjs';

async function openZone(app, zoneName) {
  await app.tap('Stats');
  await app.tap(`${zoneName},`);
  await app.waitForText('Train this zone');
}

export const scenarios = {
  async full(app) {
    await launchWithHistory(app, 'player');
    await openZone(app, 'Right wing 3');
    await app.capture('full');
    await app.capture('full-end', { scrollTo: 'end' });
  },

  async lowSample(app, seeder) {
    const player = await seeder.createUser();
    await seeder.createSessions([{ player, zoneTotals: { 9: { attempts: 4, makes: 1 } } }]);
    await launchWithHistory(app, player);
    await openZone(app, 'Left corner 3');
    await app.capture('low-sample');
    await app.tap('Back');
    await openZone(app, 'Deep 3');
    await app.capture('empty');
  },

  async extreme(app) {
    await launchWithHistory(app, 'extremePlayer');
    await openZone(app, 'Right corner 3');
    await app.capture('extreme');
  },
};
