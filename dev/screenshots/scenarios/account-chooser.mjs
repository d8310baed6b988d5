export const scenarios = {
  async open(app) {
    await app.launch();
    await app.tap('Continue with Google');
    await app.waitForText('Choose an account');
    await app.capture('open');
  },
};
