import { createHash } from 'node:crypto';

const ID_LENGTH = 24;

/** Returns a document id that is the same for the same parts. */
export function deriveId(...parts) {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, ID_LENGTH);
}
