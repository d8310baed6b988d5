/** Launches as account, and resolves to its data set once its whole history has been downloaded. */
export async function launchWithHistory(app, account) {
  const dataSet = await app.launch(account);
  await app.waitForText('Overall FG%');
  await app.waitForTextToDisappear('Loading your earlier sessions');
  return dataSet;
}
