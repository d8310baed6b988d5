// The Firestore emulator can stall a listener with no signal: see "Emulator faults" in docs/testing.md.
import { clearInterval, setInterval } from 'node:timers';

import { restartFirestoreStreams } from '../firestoreStreams';

// Below the 10 s after which the SDK reports a stalled stream as offline.
const RESTART_INTERVAL_MS = 5000;

let intervalId;

beforeEach(() => {
  intervalId = setInterval(restartFirestoreStreams, RESTART_INTERVAL_MS);
});

afterEach(() => clearInterval(intervalId));
