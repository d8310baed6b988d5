import { z } from 'zod';

import { isOverdue } from '../../functions/domain/assignments.js';
import { drillsSchema, workoutNameSchema } from '../../functions/domain/schemas.js';
import { assignDrillIds } from './drillForm';

/** assigneeIds is null for all players. Without isRepeating, dueDates has at most one date. */
export function createWorkoutFormValues({ workout, assigneeIds }) {
  return {
    name: workout?.name ?? '',
    drills: assignDrillIds(workout?.drills ?? []),
    assigneeIds: assigneeIds ?? null,
    schedule: { isRepeating: false, dueDates: [] },
  };
}

/** Ids that are not in players (the roster, if it is known) belong to players who left, and are dropped. */
export function createWorkoutFormSchema({ players, today }) {
  const isOnRoster = (userId) => players?.some((player) => player.userId === userId) ?? true;
  return z.object({
    name: workoutNameSchema,
    drills: drillsSchema,
    assigneeIds: z
      .array(z.string())
      .overwrite((userIds) => userIds.filter(isOnRoster))
      .min(1, 'Choose at least one player')
      .nullable(),
    schedule: z
      .object({ isRepeating: z.boolean(), dueDates: z.array(z.iso.date()) })
      .refine(
        ({ isRepeating, dueDates }) => !isRepeating || dueDates.length > 0,
        'Pick at least one day',
      )
      .refine(
        ({ dueDates }) => !dueDates.some((dueDate) => isOverdue(dueDate, today)),
        'Pick today or a later day',
      ),
  });
}

/** Returns one createAssignment request, without requestId, for each due date of the parsed form. */
export function createAssignmentRequests(teamId, { schedule, ...fields }) {
  const dueDates = schedule.dueDates.length > 0 ? schedule.dueDates : [null];
  return dueDates.map((dueDate) => ({ teamId, ...fields, dueDate }));
}
