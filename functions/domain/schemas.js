import { z } from 'zod';

import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_DRILL_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_REP_TARGET,
  MAX_SET_ATTEMPTS,
  MAX_TEAM_NAME_LENGTH,
  MAX_WORKOUT_DRILLS,
  MAX_WORKOUT_NAME_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
  MIN_TEAM_NAME_LENGTH,
} from './limits.js';
import { ZONE_IDS } from './zones.js';

// Zero-width spaces and bidirectional controls. U+200C and U+200D stay: scripts and emoji need them.
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;
const WHITESPACE_OR_CONTROL_CHARACTERS = /[\s\p{Cc}]+/gu;

function normalizeName(text) {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(WHITESPACE_OR_CONTROL_CHARACTERS, ' ')
    .normalize('NFC')
    .trim();
}

/** minLength and maxLength count code points, after normalization. */
function createNameSchema(label, minLength, maxLength) {
  // A separate check for a blank name would need `abort`, which also skips the refinements of an
  // enclosing object, even those with `when`.
  const getMinLengthMessage = ({ input }) =>
    input === '' ? `Enter a ${label}` : `Use at least ${minLength} characters`;
  return z
    .string()
    .overwrite(normalizeName)
    .min(minLength, { error: getMinLengthMessage })
    .max(maxLength, `Use at most ${maxLength} characters`);
}

function createIntegerSchema(minimum, maximum, message) {
  return z.int(message).min(minimum, message).max(maximum, message);
}

function hasUniqueValues(values) {
  return new Set(values).size === values.length;
}

export const displayNameSchema = createNameSchema(
  'display name',
  MIN_DISPLAY_NAME_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
);
export const teamNameSchema = createNameSchema(
  'team name',
  MIN_TEAM_NAME_LENGTH,
  MAX_TEAM_NAME_LENGTH,
);
export const workoutNameSchema = createNameSchema('workout name', 1, MAX_WORKOUT_NAME_LENGTH);

/** Parses the optional contact e-mail field. A blank field becomes null. */
const contactEmailSchema = z
  .string()
  .overwrite(normalizeName)
  .toLowerCase()
  .transform((text) => text || null)
  .pipe(
    z
      .email({
        pattern: /^[^\s@<>,;:]+@[^\s@<>,;:.]+(\.[^\s@<>,;:.]+)+$/,
        error: 'Enter an e-mail address like name@example.com',
      })
      .max(MAX_EMAIL_LENGTH, `Use at most ${MAX_EMAIL_LENGTH} characters`)
      .nullable(),
  );

export const profileSchema = z.object({
  displayName: displayNameSchema,
  email: contactEmailSchema,
});

/** An id made on a device or by Firebase. It is safe as a document path segment and as a map key. */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9-]{1,128}$/)
  .refine((id) => !(id in Object.prototype));

export const zoneIdSchema = z.literal(ZONE_IDS);

export const shotCountsSchema = z
  .object({
    attempts: createIntegerSchema(
      1,
      MAX_SET_ATTEMPTS,
      `Attempts must be from 1 to ${MAX_SET_ATTEMPTS}`,
    ),
    makes: z.int('Enter makes as a whole number').min(0, "Makes can't be less than 0"),
  })
  .refine(({ attempts, makes }) => makes <= attempts, {
    path: ['makes'],
    error: "Makes can't be more than attempts",
  });

export const drillSchema = z
  .object({
    id: idSchema,
    name: createNameSchema('drill name', 1, MAX_DRILL_NAME_LENGTH),
    zoneIds: z.array(zoneIdSchema).min(1, 'Pick at least one zone').refine(hasUniqueValues),
    repTarget: createIntegerSchema(1, MAX_REP_TARGET, `Shots must be from 1 to ${MAX_REP_TARGET}`),
    makeTarget: z
      .int('Enter makes as a whole number')
      .min(1, 'Makes must be at least 1')
      .nullable(),
  })
  .refine(({ repTarget, makeTarget }) => makeTarget === null || makeTarget <= repTarget, {
    path: ['makeTarget'],
    error: "Makes can't be more than shots",
  });

export const drillsSchema = z
  .array(drillSchema)
  .min(1, 'Add at least one drill')
  .max(MAX_WORKOUT_DRILLS, `A workout can have up to ${MAX_WORKOUT_DRILLS} drills`)
  .refine((drills) => hasUniqueValues(drills.map((drill) => drill.id)));
