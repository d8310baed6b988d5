import { createRequire } from 'node:module';

import './environment.mjs';
import { assertPortIsFree, SetupError, startProcess, waitUntil } from './processes.mjs';

export const METRO_PORT = 8081;
export const PREVIEW_URL = `http://localhost:${METRO_PORT}`;

const START_TIMEOUT_MS = 120_000;
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

async function isMetroRunning() {
  try {
    const response = await fetch(`${PREVIEW_URL}/status`);
    return (await response.text()) === 'packager-status:running';
  } catch {
    return false;
  }
}

/**
 * Starts Expo on the dev entry. Call it inside runScript, which stops it.
 * Resolves to `{ exitCode }` once Metro answers.
 */
export async function startMetro({ stdio }) {
  await assertPortIsFree(METRO_PORT, 'Metro');
  const metro = startProcess(
    process.execPath,
    [EXPO_CLI_PATH, 'start', 'dev', '--dev-client', '--port', String(METRO_PORT)],
    { stdio },
  );
  const hasExited = () => metro.child.exitCode !== null;

  await waitUntil(() => hasExited() || isMetroRunning(), 'Metro to start', START_TIMEOUT_MS);
  if (hasExited()) throw new SetupError(`Expo exited with code ${metro.child.exitCode}.`);
  return metro;
}

/** Starts Metro, unless it is already running. */
export async function ensureMetro() {
  if (await isMetroRunning()) return;
  console.log('Starting Metro…');
  await startMetro({ stdio: ['ignore', 'ignore', 'inherit'] });
}
