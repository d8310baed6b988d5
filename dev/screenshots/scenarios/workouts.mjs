export const scenarios = {
  async full(app) {
    await app.launch('player');
    await app.tap('Workouts');
    await app.waitForText('Best');
    await app.capture('full');
    await app.tap('Threes');
    await app.capture('category');
    await app.tap('Five-Spot Threes,');
    await app.capture('drills-sheet');
  },

  async empty(app, seeder) {
    await app.launch(await seeder.createUser());
    await app.tap('Workouts');
    await app.waitForText('No result yet');
    await app.capture('empty');
  },
};
