import { PREVIEW_URL } from '../scripts/metro.mjs';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];
const CORS_HEADERS = {
  'access-control-allow-origin': PREVIEW_URL,
  'access-control-allow-credentials': 'true',
};
// Every callable except lookupCode changes data.
const WRITE_URL = /:commit|\/us-central1\/(?!lookupCode)/;

/** Sends a Firestore request on with replacement in its body, so that the rules deny it. */
function rewriteRequest(route, pattern, replacement) {
  const form = new URLSearchParams(route.request().postData());
  for (const [name, value] of [...form]) form.set(name, value.replaceAll(pattern, replacement));
  return route.continue({ postData: form.toString() });
}

function respondWithError(route, reason) {
  const error = reason
    ? { status: 'FAILED_PRECONDITION', message: reason, details: { reason } }
    : { status: 'INTERNAL', message: 'Injected server error' };
  return route.fulfill({ status: reason ? 400 : 500, headers: CORS_HEADERS, json: { error } });
}

/**
 * target is 'reads', 'reads:<collection>', 'uploads', 'profile' (its writes), or a callable's name.
 * Returns how to recognize the target's requests and how to fail one.
 */
function parseTarget(target) {
  const [kind, collectionId] = target.split(':');
  if (kind === 'reads') {
    const name = collectionId ?? '\\w+';
    // A query names its collection, and a document listener its path.
    const bodyPattern = new RegExp(`(?<="collectionId":"|/documents/)${name}(?=["/])`, 'g');
    return {
      path: '/Listen/channel',
      bodyPattern,
      fail: (route) => rewriteRequest(route, bodyPattern, 'denied'),
    };
  }
  if (kind === 'uploads') {
    const bodyPattern = /(?<=\/documents\/)sessions/g;
    return {
      path: '/Write/channel',
      bodyPattern,
      fail: (route) => rewriteRequest(route, bodyPattern, 'denied'),
    };
  }
  return { path: kind === 'profile' ? ':commit' : `/${target}`, fail: respondWithError };
}

function matchesRequest({ path, bodyPattern }, request) {
  if (request.method() !== 'POST' || !new URL(request.url()).pathname.endsWith(path)) return false;
  return !bodyPattern || decodeURIComponent(request.postData() ?? '').search(bodyPattern) >= 0;
}

function isWriteRequest(request) {
  return WRITE_URL.test(request.url()) || matchesRequest(parseTarget('uploads'), request);
}

/** Aborts the context's non-loopback requests, and returns controls that make others hang or fail. */
export async function routeRequestFaults(context) {
  const faults = new Map();
  const hangingRoutes = [];
  let areWritesBlocked = false;

  async function forwardRequest(route) {
    if (!(areWritesBlocked && isWriteRequest(route.request()))) await route.continue();
  }

  await context.route('**', (route) => {
    const request = route.request();
    if (!LOOPBACK_HOSTNAMES.includes(new URL(request.url()).hostname)) return route.abort();

    const fault = [...faults.values()].find((candidate) => matchesRequest(candidate, request));
    return fault ? fault.handleRoute(route) : forwardRequest(route);
  });

  function interceptRequests(target, handleRoute) {
    faults.set(target, { ...parseTarget(target), handleRoute });
  }

  return {
    /** Leaves every write unanswered from now on, unless a fault fails it. */
    blockWrites() {
      areWritesBlocked = true;
    },
    hangRequests: (target) => interceptRequests(target, (route) => hangingRoutes.push(route)),
    /** The next request to target never gets an answer, as after silent packet loss. */
    dropNextRequest: (target) => interceptRequests(target, () => faults.delete(target)),
    failRequests: (target, reason) =>
      interceptRequests(target, (route) => parseTarget(target).fail(route, reason)),
    async restoreRequests() {
      faults.clear();
      await Promise.all(hangingRoutes.splice(0).map(forwardRequest));
    },
  };
}
