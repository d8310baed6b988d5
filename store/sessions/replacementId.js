const SEPARATOR = '-copy';

/**
 * Returns the id under which a session continues after another device deleted its checkpoint. It
 * depends only on sessionId, so repeating an interrupted move creates no second copy.
 */
export function getReplacementId(sessionId) {
  const [originalId, copyCount = 0] = sessionId.split(SEPARATOR);
  return `${originalId}${SEPARATOR}${Number(copyCount) + 1}`;
}
