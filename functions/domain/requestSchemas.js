import { z } from 'zod';

import { normalizeJoinCode } from './joinCode.js';
import { MAX_TEAM_PLAYERS } from './limits.js';
import { drillsSchema, idSchema, teamNameSchema, workoutNameSchema } from './schemas.js';

// Leaves room for a pasted invitation message.
const MAX_CODE_TEXT_LENGTH = 1000;

export const createTeamRequestSchema = z.object({ name: teamNameSchema, requestId: idSchema });

export const teamRequestSchema = z.object({ teamId: idSchema });

export const codeRequestSchema = z.object({
  code: z.string().max(MAX_CODE_TEXT_LENGTH).transform(normalizeJoinCode),
});

export const removePlayerRequestSchema = z.object({ teamId: idSchema, userId: idSchema });

export const createAssignmentRequestSchema = z.object({
  teamId: idSchema,
  name: workoutNameSchema,
  drills: drillsSchema,
  assigneeIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_TEAM_PLAYERS)
    .transform((userIds) => [...new Set(userIds)])
    .nullable(),
  dueDate: z.iso.date().nullable(),
  requestId: idSchema,
});

export const deleteAssignmentRequestSchema = z.object({ assignmentId: idSchema });
