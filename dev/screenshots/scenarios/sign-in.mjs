export const scenarios = {
  async states(app) {
    await app.launch();
    await app.waitForText('Continue with Google');
    await app.capture('full');

    await app.tap('Continue with Google');
    await app.tap('Close sheet');
    await app.waitForText('Sign-in failed, try again');
    await app.capture('error');

    await app.hangRequests('accounts:signInWithIdp');
    await app.tap('Continue with Google');
    await app.tap('New account');
    await app.capture('pending');
  },
};
