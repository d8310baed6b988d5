import { Timestamp } from 'firebase-admin/firestore';

import {
  createAssignmentRequestSchema,
  deleteAssignmentRequestSchema,
} from '../domain/requestSchemas.js';
import { runCallerTransaction } from '../services/accounts.js';
import { deriveId } from '../services/ids.js';
import { writeLock } from '../services/locks.js';
import { isFullPage, processPages, selectPage } from '../services/pagination.js';
import { writeProgress } from '../services/progress.js';
import {
  getAssignmentReference,
  getEventsReference,
  getProgressReference,
  getTeamReference,
  getWorkoutReference,
  queryActivePlayers,
} from '../services/references.js';
import { createRefusal, parseRequest } from '../services/refusals.js';
import { assertTeamExists, findCoachedTeam } from '../services/teams.js';

async function resolveAssigneeIds({ firestore }, teamId, requestedIds) {
  const players = await queryActivePlayers(firestore, teamId).select('userId').get();
  const playerIds = players.docs.map((player) => player.get('userId'));
  if (requestedIds === null) return playerIds;

  const unknownId = requestedIds.find((userId) => !playerIds.includes(userId));
  if (unknownId) {
    throw createRefusal(
      'assignee-not-member',
      `assigneeIds contains ${unknownId}, who is not an active player of teamId ${teamId}`,
    );
  }
  return requestedIds;
}

/** Describes the stored assignment in a request's fields, so that a caller can compare the two. */
function createAssignmentResponse({ id, workout, assigneeIds, includesAllPlayers, dueDate }) {
  return {
    assignmentId: id,
    name: workout.name,
    drills: workout.drills,
    assigneeIds: includesAllPlayers ? null : assigneeIds,
    dueDate,
  };
}

export async function createAssignment(context, request) {
  const { teamId, name, drills, assigneeIds, dueDate, requestId } = parseRequest(
    createAssignmentRequestSchema,
    request,
  );
  const { firestore, userId } = context;
  const createdAt = Timestamp.fromMillis(context.now);
  const assignmentId = deriveId('assignment', teamId, requestId);
  // Devices store each workout once by id, so an id must always mean the same name and drills.
  const workoutId = deriveId('workout', teamId, name, drills);

  return runCallerTransaction(context, async (scope) => {
    const { transaction } = scope;
    assertTeamExists(await findCoachedTeam(scope, teamId), teamId);
    const [storedAssignment, storedWorkout] = await transaction.getAll(
      getAssignmentReference(firestore, assignmentId),
      getWorkoutReference(firestore, workoutId),
    );
    if (storedAssignment.exists) {
      return createAssignmentResponse({ id: assignmentId, ...storedAssignment.data() });
    }

    const fields = {
      teamId,
      workoutId,
      workout: { id: workoutId, name, drills },
      assigneeIds: await resolveAssigneeIds(scope, teamId, assigneeIds),
      includesAllPlayers: assigneeIds === null,
      dueDate,
      createdAt,
    };
    writeLock(scope, getTeamReference(firestore, teamId));
    transaction.create(storedAssignment.ref, fields);
    if (!storedWorkout.exists) {
      transaction.create(storedWorkout.ref, { teamId, name, drills, createdBy: userId, createdAt });
    }

    const assignment = { id: assignmentId, ...fields };
    for (const assigneeId of assignment.assigneeIds) {
      writeProgress(scope, { assignment, userId: assigneeId, sessions: [] });
    }
    return createAssignmentResponse(assignment);
  });
}

/** Deletes one page of events, and the assignment with the last page. Returns whether a page remains. */
async function deleteAssignmentPage(scope, assignmentId) {
  const { firestore, transaction } = scope;
  const assignment = await transaction.get(getAssignmentReference(firestore, assignmentId));
  if (!assignment.exists) return false;
  const { teamId, workoutId, assigneeIds } = assignment.data();
  assertTeamExists(await findCoachedTeam(scope, teamId), teamId);

  const teamEvents = getEventsReference(firestore, teamId);
  const eventsQuery = teamEvents.where('payload.assignmentId', '==', assignmentId);
  const events = await transaction.get(selectPage(eventsQuery));
  events.forEach((event) => transaction.delete(event.ref));
  if (isFullPage(events)) return true;

  const workoutQuery = firestore.collection('assignments').where('workoutId', '==', workoutId);
  const workoutAssignments = await workoutQuery.select().limit(2).get();
  writeLock(scope, getTeamReference(firestore, teamId));
  for (const assigneeId of assigneeIds) {
    transaction.delete(getProgressReference(firestore, assignmentId, assigneeId));
  }
  if (workoutAssignments.size === 1) transaction.delete(getWorkoutReference(firestore, workoutId));
  transaction.delete(assignment.ref);
  return false;
}

export async function deleteAssignment(context, request) {
  const { assignmentId } = parseRequest(deleteAssignmentRequestSchema, request);
  await processPages(() =>
    runCallerTransaction(context, (scope) => deleteAssignmentPage(scope, assignmentId)),
  );
}
