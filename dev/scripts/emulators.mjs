import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { PROJECT_ID } from '../project.mjs';
import { FIREBASE_CONFIG, getEmulatorAddress } from './environment.mjs';
import {
  assertPortIsFree,
  findCommand,
  PROJECT_DIRECTORY,
  SetupError,
  startProcess,
} from './processes.mjs';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions'];
const FUNCTIONS_URL = `http://${getEmulatorAddress('functions')}`;
const LAN_CONFIG_FILE_NAME = 'firebase.lan.json';
const PROBE_TIMEOUT_MS = 10_000;
// The emulator starts a process for each concurrent request, up to 50 by default. Its single-process
// mode, --inspect-functions, is no alternative: under load it runs the wrong function for a request.
const MAX_PARALLEL_FUNCTIONS = Math.min(availableParallelism(), 3);
const READY_LINE = /All emulators ready/;
// The CLI starts a warning with "⚠" and a function's own output with ">".
const REPORTED_LINE = /^(⚠|>)(?!.*"severity":"DEBUG")/;

async function assertEmulatorsCanStart() {
  if (!findCommand('firebase')) {
    throw new SetupError(
      'The Firebase CLI is not on PATH. Install it with "npm install --global firebase-tools@14".',
    );
  }
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupError('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
  for (const name of EMULATOR_NAMES) {
    await assertPortIsFree(FIREBASE_CONFIG.emulators[name].port, `the ${name} emulator`);
  }
}

/** The CLI reads hosts only from a config file, and resolves paths from that file's directory. */
function writeLanConfig() {
  const config = structuredClone(FIREBASE_CONFIG);
  for (const name of EMULATOR_NAMES) config.emulators[name].host = '0.0.0.0';
  writeFileSync(path.join(PROJECT_DIRECTORY, LAN_CONFIG_FILE_NAME), JSON.stringify(config));
  return LAN_CONFIG_FILE_NAME;
}

/** Shows startup output only on failure. Afterwards, prints warnings and the functions' own logs. */
function waitForReadyLine({ child, exitCode }) {
  const startupLines = [];
  let isReady = false;

  return new Promise((resolve, reject) => {
    function handleLine(line) {
      if (!isReady) startupLines.push(line);
      else if (REPORTED_LINE.test(line) && !child.killed) console.error(line);

      if (READY_LINE.test(line)) {
        isReady = true;
        resolve();
      }
    }
    createInterface(child.stdout).on('line', handleLine);
    createInterface(child.stderr).on('line', handleLine);
    exitCode.then(
      () => reject(new SetupError(`${startupLines.join('\n')}\n\nThe emulators did not start.`)),
      reject,
    );
  });
}

async function readFunctionsBackend() {
  const response = await fetch(`${FUNCTIONS_URL}/backends`, {
    signal: AbortSignal.timeout(PROBE_TIMEOUT_MS),
  });
  const { backends } = await response.json();
  return backends[0];
}

/** Starts each callable's process with a CORS preflight, so that its first call has no cold start. */
export async function warmUpCallables() {
  const { functionTriggers } = await readFunctionsBackend();
  for (const { region, name } of functionTriggers.filter((trigger) => trigger.httpsTrigger)) {
    await fetch(`${FUNCTIONS_URL}/${PROJECT_ID}/${region}/${name}`, {
      method: 'OPTIONS',
      headers: { origin: 'http://localhost' },
    });
  }
}

/**
 * Starts the Auth, Firestore and Functions emulators, on loopback unless isReachableOnLan.
 * Call it inside runScript, which stops them. Resolves to `{ exitCode }` once they are ready.
 */
export async function startEmulators({ isReachableOnLan = false } = {}) {
  await assertEmulatorsCanStart();
  console.log('Starting the Firebase emulators…');

  const emulators = startProcess(
    'firebase',
    [
      'emulators:start',
      `--only=${EMULATOR_NAMES.join(',')}`,
      `--project=${PROJECT_ID}`,
      `--config=${isReachableOnLan ? writeLanConfig() : 'firebase.json'}`,
    ],
    {
      // Ctrl-C must reach the CLI once: from runScript, and not from the terminal too.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: { ...process.env, NO_COLOR: '1', FUNCTIONS_EMULATOR_PARALLEL: MAX_PARALLEL_FUNCTIONS },
    },
  );
  await waitForReadyLine(emulators);
  return emulators;
}

async function areOwnEmulatorsRunning() {
  const backend = await readFunctionsBackend().catch(() => null);
  return backend?.directory === path.join(PROJECT_DIRECTORY, 'functions');
}

/** Starts the emulators, unless those of this checkout are already running. */
export async function ensureEmulators() {
  if (await areOwnEmulatorsRunning()) return;
  await startEmulators();
  // Runs in the background. It fails only when the emulators stop first.
  warmUpCallables().catch(() => {});
}

/** A running emulator applies an edit of firestore.rules only to PROJECT_ID. */
export async function loadSecurityRules(projectId) {
  const content = readFileSync(
    path.join(PROJECT_DIRECTORY, FIREBASE_CONFIG.firestore.rules),
    'utf8',
  );
  const response = await fetch(
    `http://${getEmulatorAddress('firestore')}/emulator/v1/projects/${projectId}:securityRules`,
    { method: 'PUT', body: JSON.stringify({ rules: { files: [{ content }] } }) },
  );
  if (!response.ok)
    throw new SetupError(`The emulator refused the rules: ${await response.text()}`);
}
