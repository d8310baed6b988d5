import { z } from 'zod';

import { zoneIdSchema } from '../../functions/domain/schemas.js';

// These schemas check shape only. A stored record must stay readable when a product limit changes.
const optionalIdSchema = z.string().nullable();
const modeSchema = z.enum(['single', 'set']);
const totalsShape = { attempts: z.int(), makes: z.int() };
const totalsMapSchema = z.record(z.string(), z.object(totalsShape));
const integerListSchema = z.custom((list) => Array.isArray(list) && list.every(Number.isInteger));

const drillSchema = z.object({
  id: z.string(),
  name: z.string(),
  zoneIds: z.array(zoneIdSchema),
  repTarget: z.int(),
  makeTarget: z.int().nullable(),
});

const sessionHeaderShape = {
  id: z.string(),
  teamId: optionalIdSchema,
  assignmentId: optionalIdSchema,
  workout: z.object({ id: z.string(), name: z.string(), drills: z.array(drillSchema) }).nullable(),
  startedAt: z.number(),
};

export const liveRecordSchema = z.object({
  sessionId: z.string(),
  selection: z.object({
    zoneId: zoneIdSchema.nullable(),
    drillId: optionalIdSchema,
    mode: modeSchema,
  }),
});

export const draftRecordSchema = z.object({
  ...sessionHeaderShape,
  earlierDrillTotals: totalsMapSchema,
});

export const entryRecordSchema = z.object({
  index: z.int(),
  zoneId: zoneIdSchema,
  drillId: optionalIdSchema,
  ...totalsShape,
  mode: modeSchema,
  loggedAt: z.number(),
});

const queueItemShape = {
  sessionId: z.string(),
  sequence: z.number(),
  entryCount: z.int(),
  isRestored: z.boolean().optional(),
  hasNewEntries: z.boolean().optional(),
};

export const queueRecordSchema = z.discriminatedUnion('type', [
  z.object({ ...queueItemShape, type: z.literal('delete'), seenAttempts: z.int().optional() }),
  z.object({
    ...queueItemShape,
    type: z.enum(['finish', 'keep']),
    session: z.object({
      ...sessionHeaderShape,
      endedAt: z.number(),
      ...totalsShape,
      zoneTotals: totalsMapSchema,
      drillTotals: totalsMapSchema,
      shared: z.boolean(),
    }),
  }),
]);

/** encodeSession in sessionEncoding.js names the elements. */
export const sessionRecordSchema = z.tuple([
  z.number(),
  z.number().nullable(),
  z.number().nullable(),
  z.boolean(),
  optionalIdSchema,
  optionalIdSchema,
  optionalIdSchema,
  optionalIdSchema,
  integerListSchema,
  integerListSchema,
]);

/** encodeWorkout in sessionEncoding.js names the elements. */
export const workoutRecordSchema = z.tuple([
  z.string(),
  z.array(z.tuple([z.string(), z.string(), integerListSchema, z.int(), z.int().nullable()])),
]);

const cursorSchema = z.object({ seconds: z.int(), nanoseconds: z.int(), id: z.string() });

export const cursorsRecordSchema = z.object({
  sessions: cursorSchema.nullable(),
  tombstones: cursorSchema.nullable(),
  hasDownloaded: z.boolean(),
});
