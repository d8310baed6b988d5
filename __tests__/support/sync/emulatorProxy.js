import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { fileTeardown } from '../teardown';

const LOOPBACK_HOST = '127.0.0.1';

/**
 * Starts loopback TCP proxies in front of the Auth and Firestore emulators.
 * Pass proxy.hosts as a device's options to route its traffic through them.
 */
export async function startEmulatorProxy() {
  const sockets = new Set();
  let mode = 'forward';
  let remainingByteCount = Infinity;

  function resetConnections(nextMode) {
    mode = nextMode;
    remainingByteCount = Infinity;
    for (const socket of sockets) socket.destroy();
  }

  function forwardData(source, destination) {
    sockets.add(source);
    source.setNoDelay(true);
    source.on('data', (data) => {
      if (mode === 'forward') destination.write(data);
    });
    // A socket closes after an error, which the close handler passes on.
    source.on('error', () => {});
    source.on('close', () => {
      sockets.delete(source);
      if (mode !== 'drop') destination.end();
    });
  }

  function acceptConnection(client, target) {
    if (mode === 'refuse') {
      client.resetAndDestroy();
      return;
    }
    client.on('data', (data) => {
      remainingByteCount -= data.length;
      if (remainingByteCount < 0) mode = 'drop';
    });
    const upstream = connect(Number(target.port), target.hostname);
    forwardData(client, upstream);
    forwardData(upstream, client);
  }

  async function startServer(emulatorHost) {
    const target = new URL(`http://${emulatorHost}`);
    const server = createServer((client) => acceptConnection(client, target));
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    fileTeardown.addCallback(() => {
      resetConnections('refuse');
      server.close();
    });
    return `${LOOPBACK_HOST}:${server.address().port}`;
  }

  return {
    hosts: {
      authHost: await startServer(process.env.FIREBASE_AUTH_EMULATOR_HOST),
      firestoreHost: await startServer(process.env.FIRESTORE_EMULATOR_HOST),
    },
    isDropping: () => mode === 'drop',
    refuseConnections: () => resetConnections('refuse'),

    /** Keeps connections open, and discards their data. */
    dropPackets() {
      mode = 'drop';
    },

    /** Starts dropping packets once devices have sent byteCount more bytes. */
    dropPacketsAfter(byteCount) {
      remainingByteCount = byteCount;
    },

    /** Forwards new connections. Open ones have lost data, so they are closed. */
    restoreConnections: () => resetConnections('forward'),
  };
}
