import { spawn, spawnSync } from 'node:child_process';
import { connect } from 'node:net';
import { constants } from 'node:os';
import { fileURLToPath } from 'node:url';
import { setTimeout as sleep } from 'node:timers/promises';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const POLL_INTERVAL_MS = 200;

/** An error whose message tells the developer what to fix. It is printed without a stack trace. */
export class SetupError extends Error {}

const runningProcesses = new Set();

/**
 * Starts a child process that runScript stops on exit.
 * Returns `{ child, exitCode }`, where exitCode is a promise.
 */
export function startProcess(command, commandArguments, options) {
  const child = spawn(command, commandArguments, { cwd: PROJECT_DIRECTORY, ...options });
  const exitCode = new Promise((resolve, reject) => {
    child.once('exit', (code) => resolve(code ?? 1));
    child.once('error', (error) => reject(new SetupError(`Cannot run ${command}: ${error.code}`)));
  });
  const runningProcess = { child, exitCode };
  runningProcesses.add(runningProcess);
  return runningProcess;
}

export async function stopProcesses() {
  for (const { child } of runningProcesses) {
    // A second signal makes the Firebase CLI exit without stopping the Firestore emulator.
    if (!child.killed) child.kill('SIGINT');
  }
  await Promise.allSettled([...runningProcesses].map((running) => running.exitCode));
}

async function stopProcessesAndExit(exitCode) {
  await stopProcesses();
  process.exit(exitCode);
}

/** Runs main, which resolves to an exit code. Child processes stop when it ends and on Ctrl-C. */
export async function runScript(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopProcessesAndExit(128 + constants.signals[signal]));
  }
  const exitCode = await main().catch((error) => {
    console.error(error instanceof SetupError ? error.message : error);
    return 1;
  });
  await stopProcessesAndExit(exitCode);
}

/** Returns the absolute path of command, or null when it is not on PATH. */
export function findCommand(command) {
  const result = spawnSync('sh', ['-c', 'command -v "$0"', command], { encoding: 'utf8' });
  return result.status === 0 ? result.stdout.trim() : null;
}

function isPortInUse(port) {
  return new Promise((resolve) => {
    const socket = connect(port, '127.0.0.1');
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

export async function assertPortIsFree(port, serverName) {
  if (!(await isPortInUse(port))) return;
  throw new SetupError(
    `Port ${port} is in use, and ${serverName} needs it. ` +
      `Stop the other "npm run dev", or find the process with "lsof -i :${port}".`,
  );
}

/** Polls isReady until it resolves to true. description names what is awaited. */
export async function waitUntil(isReady, description, timeoutMs) {
  const deadline = Date.now() + timeoutMs;
  while (!(await isReady())) {
    if (Date.now() > deadline) {
      throw new SetupError(`Timed out after ${timeoutMs} ms waiting for ${description}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
