import { formatTimeOfDay, getLocalDate, HOUR_MS, MINUTE_MS } from '../dates';
import { formatPercentage, formatTotals } from '../format';

function formatResult(totals) {
  return `${formatTotals(totals)} · ${formatPercentage(totals)}`;
}

// A workout's totals differ from its last session's when it was resumed or had shots in other zones.
function formatCompletion(workoutTotals, sessionTotals) {
  const summary = `${workoutTotals.workoutName} · ${formatTotals(workoutTotals)}`;
  if (!sessionTotals || formatTotals(sessionTotals) === formatTotals(workoutTotals)) return summary;
  return `${summary} · last session ${formatTotals(sessionTotals)}`;
}

function describeEvent({ type, payload }, player, sessionTotals) {
  const name = player.displayName;
  switch (type) {
    case 'joined':
      return { title: `${name} joined the team`, subtitle: player.teamName };
    case 'started':
      return { title: `${name} started`, subtitle: payload.workoutName };
    case 'completed':
      return { title: `${name} finished`, subtitle: formatCompletion(payload, sessionTotals) };
    default:
      return {
        title: `${name} saved a session`,
        subtitle: payload.workoutName
          ? `${payload.workoutName} · ${formatTotals(payload)}`
          : formatResult(payload),
      };
  }
}

function indexPayloadsBySessionId(events, type) {
  return new Map(
    events
      .filter((event) => event.type === type)
      .map(({ payload }) => [payload.sessionId, payload]),
  );
}

/**
 * Returns the feed's rows as `{ date, data }` sections, one per local day, in the order of events.
 * A completion and its session's totals are one row. Only events of players (memberships) are listed.
 */
export function createFeedSections(events, players) {
  const playersById = new Map(players.map((player) => [player.userId, player]));
  const completions = indexPayloadsBySessionId(events, 'completed');
  const savedSessions = indexPayloadsBySessionId(events, 'sessionSaved');
  const sections = [];

  for (const event of events) {
    const { id, type, userId, payload, createdAt } = event;
    const player = playersById.get(userId);
    const isPartOfCompletion = type === 'sessionSaved' && completions.has(payload.sessionId);
    if (!player || isPartOfCompletion) continue;

    const date = getLocalDate(createdAt);
    if (sections.at(-1)?.date !== date) sections.push({ date, data: [] });
    sections.at(-1).data.push({
      id,
      type,
      createdAt,
      playerId: userId,
      assignmentId: payload.assignmentId,
      ...describeEvent(event, player, savedSessions.get(payload.sessionId)),
    });
  }
  return sections;
}

/** Formats the age of today's event ("9 min"), or the time of day of an earlier one. */
export function formatEventTime(createdAt, now) {
  if (getLocalDate(createdAt) !== getLocalDate(now)) return formatTimeOfDay(createdAt);
  const ageMs = now - createdAt;
  if (ageMs < MINUTE_MS) return 'now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min`;
  return `${Math.floor(ageMs / HOUR_MS)} h`;
}
