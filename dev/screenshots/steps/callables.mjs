/** The server handles the next call of functionName, but the app sees a network failure. */
export function dropNextResponse(app, functionName) {
  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  return app.page.route(`**/${functionName}`, dropResponse, { times: 1 });
}
