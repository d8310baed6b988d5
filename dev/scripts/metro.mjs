import { createRequire } from 'node:module';
import path from 'node:path';

import './environment.mjs';
import {
  assertPortIsFree,
  PROJECT_DIRECTORY,
  SetupError,
  startProcess,
  waitUntil,
} from './processes.mjs';

export const METRO_PORT = 8081;
export const PREVIEW_URL = `http://localhost:${METRO_PORT}`;

const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');
const START_TIMEOUT_MS = 120_000;
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

async function isOwnMetroRunning() {
  try {
    const response = await fetch(`${PREVIEW_URL}/status`);
    const projectRoot = decodeURI(response.headers.get('x-react-native-project-root'));
    return projectRoot === DEV_DIRECTORY && (await response.text()) === 'packager-status:running';
  } catch {
    return false;
  }
}

/**
 * Starts Expo on the dev entry. Call it inside runScript, which stops it.
 * Resolves to `{ exitCode }` once Metro answers.
 */
export async function startMetro(spawnOptions) {
  await assertPortIsFree(METRO_PORT, 'Metro');
  const metro = startProcess(
    process.execPath,
    [EXPO_CLI_PATH, 'start', 'dev', '--dev-client', '--port', String(METRO_PORT)],
    spawnOptions,
  );
  const hasExited = () => metro.child.exitCode !== null;

  await waitUntil(() => hasExited() || isOwnMetroRunning(), 'Metro to start', START_TIMEOUT_MS);
  if (hasExited()) throw new SetupError(`Expo exited with code ${metro.child.exitCode}.`);
  return metro;
}

/** Starts Metro, unless this checkout's is already running. */
export async function ensureMetro() {
  if (await isOwnMetroRunning()) return;
  console.log('Starting Metro…');
  await startMetro({
    stdio: ['ignore', 'ignore', 'inherit'],
    // Headless, Expo neither downloads its debugger nor advertises itself on the network.
    env: { ...process.env, EXPO_UNSTABLE_HEADLESS: '1' },
  });
}
