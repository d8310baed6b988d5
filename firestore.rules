rules_version = '2';

// Whatever is not allowed below is denied. Cloud Functions bypass these rules, and are the only
// writer of every collection that has no write rule. Limits mirror functions/domain/limits.js.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- Identities

    // The ID token of a deleted account stays valid for up to an hour.
    function isSignedIn() {
      return request.auth != null
        && !exists(/databases/$(database)/documents/deletedAccounts/$(request.auth.uid));
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isCoach(teamId) {
      return isUser(get(/databases/$(database)/documents/teams/$(teamId)).data.coachId);
    }

    function isActiveMember(teamId, userId) {
      let membershipId = teamId + '_' + userId;
      return get(/databases/$(database)/documents/memberships/$(membershipId)).data.status == 'active';
    }

    function ownsSession(sessionId) {
      return isUser(get(/databases/$(database)/documents/sessions/$(sessionId)).data.userId);
    }

    // False for a session that is deleted, earlier or in the same batch.
    function ownsSessionAfterWrite(sessionId) {
      return isUser(getAfter(/databases/$(database)/documents/sessions/$(sessionId)).data.userId);
    }

    function sharesFreeSessionsWithCaller(userId) {
      return isSignedIn()
        && exists(/databases/$(database)/documents/users/$(userId)/coaches/$(request.auth.uid))
        && get(/databases/$(database)/documents/users/$(userId)).data.shareFreeSessions == true;
    }

    // Lets the app tell "deleted" from "denied". Only for collections whose ids name no user.
    function isMissingDocument() {
      return isSignedIn() && resource == null;
    }

    // ---- Field validation

    function hasExactFields(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    function keepsFields(fields) {
      return !request.resource.data.diff(resource.data).affectedKeys().hasAny(fields);
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9_-]{1,128}');
    }

    // The app counts code points, and size() counts an emoji as 2.
    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= 2 * maxLength;
    }

    function hasValidCounts(data, maxAttempts) {
      return data.attempts is int && data.makes is int
        && 0 <= data.makes && data.makes <= data.attempts && data.attempts <= maxAttempts;
    }

    function isValidProfile(profile) {
      return hasExactFields(profile, ['displayName', 'email', 'createdAt', 'shareFreeSessions'])
        && isText(profile.displayName, 30)
        && profile.displayName.trim().matches('.{2,30}')
        && (profile.email == null || isText(profile.email, 254))
        && profile.createdAt is timestamp
        && profile.shareFreeSessions is bool;
    }

    function isValidTotals(totals, maxAttempts) {
      return totals.size() == 2 && hasValidCounts(totals, maxAttempts);
    }

    function isValidZoneTotals(zones, maxAttempts) {
      let empty = { 'attempts': 0, 'makes': 0 };
      return zones.keys().hasOnly(['1', '2', '3', '4', '5', '6', '7', '8', '9', '10', '11', '12', '13', '14'])
        && isValidTotals(zones.get('1', empty), maxAttempts)
        && isValidTotals(zones.get('2', empty), maxAttempts)
        && isValidTotals(zones.get('3', empty), maxAttempts)
        && isValidTotals(zones.get('4', empty), maxAttempts)
        && isValidTotals(zones.get('5', empty), maxAttempts)
        && isValidTotals(zones.get('6', empty), maxAttempts)
        && isValidTotals(zones.get('7', empty), maxAttempts)
        && isValidTotals(zones.get('8', empty), maxAttempts)
        && isValidTotals(zones.get('9', empty), maxAttempts)
        && isValidTotals(zones.get('10', empty), maxAttempts)
        && isValidTotals(zones.get('11', empty), maxAttempts)
        && isValidTotals(zones.get('12', empty), maxAttempts)
        && isValidTotals(zones.get('13', empty), maxAttempts)
        && isValidTotals(zones.get('14', empty), maxAttempts);
    }

    function isValidWorkout(workout) {
      return hasExactFields(workout, ['id', 'name', 'drills'])
        && isId(workout.id)
        && isText(workout.name, 40)
        && workout.drills is list && workout.drills.size() <= 20;
    }

    // A request evaluates at most 1,000 expressions, too few to also validate each drill and each
    // value of drillTotals. Their readers parse them. Device times have no upper bound, so that a
    // session from a phone with a wrong clock still uploads.
    function isValidSession(session) {
      return hasExactFields(session, ['userId', 'teamId', 'assignmentId', 'workout', 'startedAt',
          'endedAt', 'updatedAt', 'attempts', 'makes', 'zoneTotals', 'drillTotals', 'shared'])
        && (session.teamId == null
          ? session.assignmentId == null
          : isId(session.teamId) && isId(session.assignmentId))
        && (session.workout == null || isValidWorkout(session.workout))
        && session.startedAt is timestamp
        && (session.endedAt == null || session.endedAt >= session.startedAt)
        && session.updatedAt == request.time
        && hasValidCounts(session, 200000)
        && isValidZoneTotals(session.zoneTotals, session.attempts)
        && session.drillTotals is map && session.drillTotals.size() <= 20
        && session.shared is bool;
    }

    function isValidShot(shot) {
      return hasExactFields(shot, ['zoneId', 'drillId', 'attempts', 'makes', 'mode', 'loggedAt'])
        && shot.zoneId is int && 1 <= shot.zoneId && shot.zoneId <= 14
        && (shot.drillId == null || isId(shot.drillId))
        && shot.mode in ['single', 'set']
        && shot.attempts >= 1 && hasValidCounts(shot, shot.mode == 'single' ? 1 : 100)
        && shot.loggedAt is timestamp;
    }

    function isValidTombstone(tombstone) {
      return tombstone.keys().hasOnly(['deletedAt', 'attempts'])
        && tombstone.deletedAt == request.time
        && tombstone.get('attempts', 0) is int;
    }

    // ---- Documents written by their owner

    // Only deleteAccount deletes a profile or a tombstone.
    match /users/{userId} {
      allow get: if isUser(userId);
      allow create: if isUser(userId) && isValidProfile(request.resource.data);
      allow update: if isUser(userId) && keepsFields(['createdAt'])
        && isValidProfile(request.resource.data);

      match /deletedSessions/{sessionId} {
        allow read: if isUser(userId);
        allow create, update: if isUser(userId) && isValidTombstone(request.resource.data);
      }
    }

    match /sessions/{sessionId} {
      function isReadableByCoach(session) {
        return (session.teamId == null && sharesFreeSessionsWithCaller(session.userId))
          || (session.teamId != null && isCoach(session.teamId)
            && isActiveMember(session.teamId, session.userId));
      }

      function hasTombstone() {
        return exists(/databases/$(database)/documents/users/$(request.auth.uid)/deletedSessions/$(sessionId));
      }

      // Whoever recreated a deleted session would own the shots that the trigger has yet to delete.
      function isReservedByAnotherUser() {
        let ownerPath = /databases/$(database)/documents/sessionOwners/$(sessionId);
        return exists(ownerPath) && get(ownerPath).data.userId != request.auth.uid;
      }

      function reopensSession() {
        return resource.data.endedAt != null && request.resource.data.endedAt == null;
      }

      allow get, delete: if isMissingDocument();
      allow read: if isUser(resource.data.userId) || isReadableByCoach(resource.data);
      allow create: if isUser(request.resource.data.userId)
        && isId(sessionId) && !hasTombstone() && !isReservedByAnotherUser()
        && isValidSession(request.resource.data);
      allow update: if isUser(resource.data.userId)
        && keepsFields(['userId', 'teamId', 'assignmentId']) && !reopensSession()
        && isValidSession(request.resource.data);
      allow delete: if isUser(resource.data.userId);

      match /shots/{shotId} {
        allow read, delete: if ownsSession(sessionId);
        allow create, update: if ownsSessionAfterWrite(sessionId)
          && isValidShot(request.resource.data);
      }
    }

    // The session trigger deletes it, after the shots of a deleted session.
    match /sessionOwners/{sessionId} {
      allow create, update: if ownsSessionAfterWrite(sessionId)
        && request.resource.data == { 'userId': request.auth.uid };
    }

    // ---- Documents written by the server

    match /teams/{teamId} {
      allow get: if isMissingDocument();
      allow read: if isUser(resource.data.coachId);

      match /events/{eventId} {
        allow read: if isCoach(teamId);
      }
    }

    match /memberships/{membershipId} {
      allow read: if isUser(resource.data.userId) || isCoach(resource.data.teamId);
    }

    match /workouts/{workoutId} {
      allow read: if isSignedIn() && isActiveMember(resource.data.teamId, request.auth.uid);
    }

    match /assignments/{assignmentId} {
      allow get: if isMissingDocument();
      allow read: if (isSignedIn() && request.auth.uid in resource.data.assigneeIds)
        || isCoach(resource.data.teamId);
    }

    match /progress/{progressId} {
      allow read: if isUser(resource.data.userId) || isCoach(resource.data.teamId);
    }
  }
}
