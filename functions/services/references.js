export function getUserReference(firestore, userId) {
  return firestore.doc(`users/${userId}`);
}

export function getCoachLinkReference(firestore, playerId, coachId) {
  return firestore.doc(`users/${playerId}/coaches/${coachId}`);
}

export function getDeletedAccountReference(firestore, userId) {
  return firestore.doc(`deletedAccounts/${userId}`);
}

export function getFailedLookupsReference(firestore, userId) {
  return firestore.doc(`failedCodeLookups/${userId}`);
}

export function getSessionReference(firestore, sessionId) {
  return firestore.doc(`sessions/${sessionId}`);
}

export function getSessionOwnerReference(firestore, sessionId) {
  return firestore.doc(`sessionOwners/${sessionId}`);
}

export function getTeamReference(firestore, teamId) {
  return firestore.doc(`teams/${teamId}`);
}

export function getEventsReference(firestore, teamId) {
  return firestore.collection(`teams/${teamId}/events`);
}

export function getJoinCodeReference(firestore, joinCode) {
  return firestore.doc(`joinCodes/${joinCode}`);
}

export function getMembershipReference(firestore, teamId, userId) {
  return firestore.doc(`memberships/${teamId}_${userId}`);
}

export function getMembershipLockReference(firestore, userId) {
  return firestore.doc(`membershipLocks/${userId}`);
}

export function getWorkoutReference(firestore, workoutId) {
  return firestore.doc(`workouts/${workoutId}`);
}

export function getAssignmentReference(firestore, assignmentId) {
  return firestore.doc(`assignments/${assignmentId}`);
}

export function getProgressReference(firestore, assignmentId, userId) {
  return firestore.doc(`progress/${assignmentId}_${userId}`);
}

export function queryByTeam(firestore, collectionId, teamId) {
  return firestore.collection(collectionId).where('teamId', '==', teamId);
}

export function queryByUser(firestore, collectionId, userId) {
  return firestore.collection(collectionId).where('userId', '==', userId);
}

export function queryActivePlayers(firestore, teamId) {
  return queryByTeam(firestore, 'memberships', teamId)
    .where('status', '==', 'active')
    .where('role', '==', 'player');
}

export function queryActiveMemberships(firestore, userId) {
  return queryByUser(firestore, 'memberships', userId).where('status', '==', 'active');
}
