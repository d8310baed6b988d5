import { MAX_SET_ATTEMPTS } from '../../functions/domain/limits.js';
import { shotCountsSchema } from '../../functions/domain/schemas.js';

// A set's input is `{ attempts, makes }`, each the text of its field.

const ATTEMPT_OPTIONS = [5, 10, 15, 20, 25, 30, 40, 50, 75, 100];

/** Returns the integer in text, or NaN. Number() alone also accepts "", "1e1" and "0x10". */
export function parseCount(text) {
  const digits = text.normalize('NFKC').trim();
  return /^-?\d+$/.test(digits) ? Number(digits) : NaN;
}

function parseAttempts(input) {
  return shotCountsSchema.shape.attempts.safeParse(parseCount(input.attempts)).data;
}

/**
 * Returns `{ counts, error }`, where error is `{ field, message }`. Both are null while makes is
 * blank, because that set is incomplete rather than invalid.
 */
export function parseSetInput(input) {
  const hasMakes = input.makes.trim() !== '';
  const { data, error } = shotCountsSchema.safeParse({
    attempts: parseCount(input.attempts),
    makes: hasMakes ? parseCount(input.makes) : 0,
  });
  if (!error) return { counts: hasMakes ? data : null, error: null };

  const [{ path, message }] = error.issues;
  return { counts: null, error: { field: path[0], message } };
}

/** Returns input with delta added to field, clamped to the field's range. */
export function stepSetInput(input, field, delta) {
  const minimum = field === 'attempts' ? 1 : 0;
  const maximum = field === 'makes' ? (parseAttempts(input) ?? MAX_SET_ATTEMPTS) : MAX_SET_ATTEMPTS;
  const count = (parseCount(input[field]) || 0) + delta;
  return { ...input, [field]: String(Math.min(maximum, Math.max(minimum, count))) };
}

/** Returns the numbers that can be picked for field. */
export function listPickerOptions(input, field) {
  if (field === 'attempts') return ATTEMPT_OPTIONS;
  return Array.from({ length: (parseAttempts(input) ?? 0) + 1 }, (_, makes) => makes);
}
