import { onLog } from 'firebase/app';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

// The emulator can corrupt a gRPC stream when it answers a new query while notifying a listener.
// The SDK takes that for an exceeded quota and backs off for 60 s, which a reconnection resets.
const CORRUPT_STREAM_MESSAGE = 'Received message larger than max';

/** The Firestore clients whose network is enabled. The SDK's log does not say which one failed. */
export const connectedClients = new Set();

function reconnectAfterCorruption({ message }) {
  if (!message.includes(CORRUPT_STREAM_MESSAGE)) return;
  for (const firestore of connectedClients) {
    // Both are queued at once, so a test's own disableNetwork cannot run between them.
    disableNetwork(firestore);
    enableNetwork(firestore);
  }
}

onLog(reconnectAfterCorruption, { level: 'warn' });
