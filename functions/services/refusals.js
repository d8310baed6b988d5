import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

const ERROR_CODES_BY_REASON = {
  unauthenticated: 'unauthenticated',
  'invalid-request': 'invalid-argument',
  'account-deleted': 'permission-denied',
  'profile-missing': 'failed-precondition',
  'not-found': 'not-found',
  'already-member': 'already-exists',
  removed: 'permission-denied',
  'rate-limited': 'resource-exhausted',
  'team-full': 'resource-exhausted',
  'too-many-teams': 'resource-exhausted',
  'team-not-found': 'not-found',
  'not-coach': 'permission-denied',
  'coach-cannot-leave': 'failed-precondition',
  'assignee-not-member': 'failed-precondition',
};

/** Creates the error for a refused request. The app maps details.reason to the text that users see. */
export function createRefusal(reason, message) {
  return new HttpsError(ERROR_CODES_BY_REASON[reason], message, { reason });
}

export function parseRequest(schema, request) {
  const result = schema.safeParse(request);
  if (!result.success) throw createRefusal('invalid-request', z.prettifyError(result.error));
  return result.data;
}
