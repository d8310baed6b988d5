export const scenarios = {
  async full(app) {
    await app.launch();
    await app.tap('Privacy');
    await app.waitForText('Who sees what');
    await app.capture('full');
    await app.capture('end', { scrollTo: 'end' });
  },
};
