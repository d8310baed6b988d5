const { TestEnvironment } = require('jest-environment-node');

const { emulators } = require('../../../firebase.json');
const { FUNCTIONS_PROJECT_ID, getWorkerProjectId } = require('./projectIds');

const formatAddress = ({ port }) => `127.0.0.1:${port}`;

// `npm test` overrides the addresses. The defaults are those of `npm run dev`.
const DEFAULT_VARIABLES = {
  FIREBASE_AUTH_EMULATOR_HOST: formatAddress(emulators.auth),
  FIRESTORE_EMULATOR_HOST: formatAddress(emulators.firestore),
  FUNCTIONS_EMULATOR_HOST: formatAddress(emulators.functions),
  // Stops firebase-admin from probing for Google Cloud's metadata server.
  METADATA_SERVER_DETECTION: 'none',
  // Keeps Node's fetch, because Expo's is a native module.
  EXPO_PUBLIC_USE_RN_FETCH: '1',
};

// The emulators close an idle connection after 5 s. If loading a test file blocks the event loop for
// that long, a pooled connection is reused before Node sees it close, and the request fails.
function fetchWithoutKeepAlive(input, options) {
  const request = new Request(input, options);
  request.headers.set('Connection', 'close');
  return fetch(request);
}

// In the Firestore emulator, clients of one project disturb each other's streams and commits.
function getProjectId({ docblockPragmas }) {
  if ('cloud-functions' in docblockPragmas) return FUNCTIONS_PROJECT_ID;
  return getWorkerProjectId(process.env.JEST_WORKER_ID);
}

module.exports = class EmulatorTestEnvironment extends TestEnvironment {
  // Not in setup(), which runs after the preset's setup files have read the variables.
  constructor(config, context) {
    super(config, context);
    for (const [name, value] of Object.entries(DEFAULT_VARIABLES)) {
      this.global.process.env[name] ??= value;
    }
    this.global.process.env.GCLOUD_PROJECT = getProjectId(context);
    this.global.fetch = fetchWithoutKeepAlive;
    // A test sees a copy of process.env, and Date reads TZ only from the original.
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
