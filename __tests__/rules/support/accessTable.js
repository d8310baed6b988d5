import { serverTimestamp } from 'firebase/firestore';

import { createSession, createShot, START_TIME, TEAM_DOCUMENTS } from './documents';

const BY_OWNER = ['userId', '==', 'owner'];
const BY_TEAM = ['teamId', '==', 'hawks'];
const OWNER_WRITES = { create: ['owner'], update: ['owner'], delete: ['owner'] };

function allowReads(...userIds) {
  return { get: userIds, list: userIds };
}

/**
 * One document of each kind, and who is allowed each operation on it. Everyone else is denied.
 * A user may list when any one of `queries` (lists of filters, by default none) succeeds.
 */
export const ACCESS_TABLE = [
  {
    name: 'a profile',
    path: 'users/owner',
    fields: TEAM_DOCUMENTS['users/owner'],
    allowed: { get: ['owner'], create: ['owner'], update: ['owner'] },
  },
  {
    name: 'a tombstone',
    path: 'users/owner/deletedSessions/deleted',
    fields: { deletedAt: serverTimestamp() },
    allowed: { ...allowReads('owner'), create: ['owner'], update: ['owner'] },
  },
  {
    name: 'a coach link',
    path: 'users/owner/coaches/coach',
    fields: TEAM_DOCUMENTS['users/owner/coaches/coach'],
    allowed: {},
  },
  {
    name: 'a free session while sharing is on',
    path: 'sessions/free',
    fields: createSession(),
    queries: [[BY_OWNER, ['teamId', '==', null]]],
    allowed: { ...allowReads('owner', 'coach'), ...OWNER_WRITES },
  },
  {
    name: 'a free session saved as shared, after sharing is turned off',
    path: 'sessions/unshared',
    fields: createSession({ shared: true }),
    relatedDocuments: {
      'users/owner': { ...TEAM_DOCUMENTS['users/owner'], shareFreeSessions: false },
    },
    queries: [[BY_OWNER, ['teamId', '==', null], ['shared', '==', true]]],
    allowed: { ...allowReads('owner'), ...OWNER_WRITES },
  },
  {
    name: 'an assigned session',
    path: 'sessions/assigned',
    fields: createSession({ teamId: 'hawks', assignmentId: 'corners' }),
    queries: [[BY_OWNER, BY_TEAM]],
    allowed: { ...allowReads('owner', 'coach'), ...OWNER_WRITES },
  },
  {
    name: 'an assigned session of a former team',
    path: 'sessions/former',
    fields: createSession({ teamId: 'owls', assignmentId: 'elbows' }),
    queries: [[BY_OWNER, ['teamId', '==', 'owls']]],
    allowed: { ...allowReads('owner'), ...OWNER_WRITES },
  },
  {
    name: 'a shot of an assigned session',
    path: 'sessions/parent/shots/first',
    fields: createShot(),
    relatedDocuments: {
      'sessions/parent': createSession({ teamId: 'hawks', assignmentId: 'corners' }),
    },
    allowed: { ...allowReads('owner'), ...OWNER_WRITES },
  },
  {
    name: 'a team',
    path: 'teams/hawks',
    fields: TEAM_DOCUMENTS['teams/hawks'],
    queries: [[['coachId', '==', 'coach']], [['joinCode', '==', 'K7MQ4X']]],
    allowed: allowReads('coach'),
  },
  {
    name: 'an event',
    path: 'teams/hawks/events/joined',
    fields: { teamId: 'hawks', userId: 'owner', type: 'joined', createdAt: START_TIME },
    queries: [[BY_OWNER]],
    allowed: allowReads('coach'),
  },
  {
    name: 'a membership',
    path: 'memberships/hawks_owner',
    fields: TEAM_DOCUMENTS['memberships/hawks_owner'],
    queries: [[BY_OWNER], [BY_TEAM]],
    allowed: allowReads('owner', 'coach'),
  },
  {
    name: 'a workout',
    path: 'workouts/corners',
    fields: { teamId: 'hawks', name: 'Corners', drills: [], createdBy: 'coach' },
    queries: [[BY_TEAM]],
    allowed: allowReads('owner', 'coach', 'teammate'),
  },
  {
    name: 'a workout of a former team',
    path: 'workouts/elbows',
    fields: { teamId: 'owls', name: 'Elbows', drills: [], createdBy: 'former-coach' },
    queries: [[['teamId', '==', 'owls']]],
    allowed: allowReads('former-coach'),
  },
  {
    name: 'an assignment',
    path: 'assignments/corners',
    fields: { teamId: 'hawks', workoutId: 'corners', assigneeIds: ['owner'] },
    queries: [[['assigneeIds', 'array-contains', 'owner']], [BY_TEAM]],
    allowed: allowReads('owner', 'coach'),
  },
  {
    name: 'progress',
    path: 'progress/corners_owner',
    fields: { assignmentId: 'corners', teamId: 'hawks', userId: 'owner', state: 'completed' },
    queries: [[BY_OWNER], [BY_TEAM]],
    allowed: allowReads('owner', 'coach'),
  },
  {
    name: 'a join code',
    path: 'joinCodes/K7MQ4X',
    fields: { teamId: 'hawks' },
    queries: [[BY_TEAM]],
    allowed: {},
  },
  {
    name: 'a rate-limit counter',
    path: 'failedCodeLookups/owner',
    fields: { failureTimes: [] },
    allowed: {},
  },
  {
    name: 'a membership lock',
    path: 'membershipLocks/owner',
    fields: { revision: 1 },
    allowed: {},
  },
  {
    name: 'a session id reservation',
    path: 'sessionOwners/reserved',
    fields: { userId: 'owner' },
    relatedDocuments: { 'sessions/reserved': createSession() },
    queries: [[BY_OWNER]],
    allowed: { create: ['owner'], update: ['owner'] },
  },
  {
    name: 'a deletion marker',
    path: 'deletedAccounts/owner',
    fields: { deletedAt: START_TIME },
    allowed: {},
  },
];
