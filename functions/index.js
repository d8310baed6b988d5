import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';

import * as accounts from './callables/accounts.js';
import * as assignments from './callables/assignments.js';
import * as memberships from './callables/memberships.js';
import * as teams from './callables/teams.js';
import { createRefusal } from './services/refusals.js';
import { handleSessionWrite } from './triggers/sessions.js';
import { handleUserWrite } from './triggers/users.js';

const BULK_DELETION_OPTIONS = { timeoutSeconds: 540 };

const app = initializeApp();

function createContext() {
  return { firestore: getFirestore(app), auth: getAuth(app), now: Date.now() };
}

function createCallable(handler, options = {}) {
  return onCall(options, ({ auth, data }) => {
    if (!auth) throw createRefusal('unauthenticated', 'The request has no ID token');
    return handler({ ...createContext(), userId: auth.uid }, data);
  });
}

export const createTeam = createCallable(teams.createTeam);
export const regenerateCode = createCallable(teams.regenerateCode);
export const deleteTeam = createCallable(teams.deleteTeam, BULK_DELETION_OPTIONS);

export const lookupCode = createCallable(memberships.lookupCode);
export const joinTeam = createCallable(memberships.joinTeam);
export const leaveTeam = createCallable(memberships.leaveTeam, BULK_DELETION_OPTIONS);
export const removePlayer = createCallable(memberships.removePlayer, BULK_DELETION_OPTIONS);

export const createAssignment = createCallable(assignments.createAssignment);
export const deleteAssignment = createCallable(assignments.deleteAssignment);

export const deleteAccount = createCallable(accounts.deleteAccount, BULK_DELETION_OPTIONS);

export const onSessionWritten = onDocumentWritten(
  { document: 'sessions/{sessionId}', retry: true },
  ({ params, data }) =>
    handleSessionWrite(createContext(), {
      sessionId: params.sessionId,
      before: data.before.data(),
      after: data.after.data(),
    }),
);

export const onUserWritten = onDocumentWritten(
  { document: 'users/{userId}', retry: true },
  ({ params }) => handleUserWrite(createContext(), { userId: params.userId }),
);
