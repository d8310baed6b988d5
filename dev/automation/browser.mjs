import { chromium } from 'playwright-core';

import { findCommand, SetupError } from '../scripts/processes.mjs';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches headless Chromium from CHROMIUM_PATH, or else from PATH. */
export function launchBrowser() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(findCommand).find(Boolean);
  if (!executablePath) {
    throw new SetupError(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  }
  return chromium.launch({
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      // Routing covers the page's requests. This covers the browser's own.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
    // Playwright's handler would exit before runScript has stopped the emulators.
    handleSIGINT: false,
  });
}
