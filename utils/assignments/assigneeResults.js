import { isLate } from '../../functions/domain/assignments.js';
import { getLocalDate, MINUTE_MS } from '../dates';

// Checkpoints come every 10 attempts, with no timer, so a slow drill leaves minutes between them.
const RECENT_CHECKPOINT_MS = 10 * MINUTE_MS;

const STATE_ORDER = ['inProgress', 'completed', 'notStarted'];

function createResult({ userId, displayName }, progress, now) {
  const { state, drillTotals, dueDate, completedAt, lastCheckpointAt } = progress;
  const hasRecentCheckpoint =
    lastCheckpointAt !== null && now - lastCheckpointAt < RECENT_CHECKPOINT_MS;
  return {
    playerId: userId,
    displayName,
    state,
    drillTotals,
    completedAt,
    isLate: state === 'completed' && isLate(dueDate, getLocalDate(completedAt)),
    isShooting: state === 'inProgress' && hasRecentCheckpoint,
  };
}

/**
 * Joins one assignment's progressRecords with players (the roster). Results are ordered: shooting
 * now, in progress, completed, not started, and otherwise as players is.
 */
export function createAssigneeResults(progressRecords, players, now) {
  const progressByUserId = new Map(progressRecords.map((progress) => [progress.userId, progress]));
  return players
    .filter((player) => progressByUserId.has(player.userId))
    .map((player) => createResult(player, progressByUserId.get(player.userId), now))
    .sort(
      (first, second) =>
        Number(second.isShooting) - Number(first.isShooting) ||
        STATE_ORDER.indexOf(first.state) - STATE_ORDER.indexOf(second.state),
    );
}
