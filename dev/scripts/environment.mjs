// Importing this module points the process and its children at the emulators and keeps them offline.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ID } from '../project.mjs';
import { PROJECT_DIRECTORY } from './processes.mjs';

export const FIREBASE_CONFIG = JSON.parse(
  readFileSync(path.join(PROJECT_DIRECTORY, 'firebase.json'), 'utf8'),
);

/** Returns host:port of the emulator with the key emulatorName in firebase.json. */
export function getEmulatorAddress(emulatorName) {
  const { host, port } = FIREBASE_CONFIG.emulators[emulatorName];
  return `${host}:${port}`;
}

Object.assign(process.env, {
  // Without this, firebase-admin probes Google's metadata server for credentials.
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NO_UPDATE_NOTIFIER: '1',
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: getEmulatorAddress('auth'),
  FIRESTORE_EMULATOR_HOST: getEmulatorAddress('firestore'),
});
