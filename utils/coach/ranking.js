import { calculateFieldGoalPercentage, EMPTY_TOTALS } from '../../functions/domain/totals.js';

/** A player needs minAttempts to be ranked by a metric. */
export const RANKING_METRICS = {
  attempts: { label: 'Shots', minAttempts: 1, getScore: (totals) => totals.attempts },
  percentage: { label: 'FG%', minAttempts: 20, getScore: calculateFieldGoalPercentage },
};

/**
 * Returns `{ player, totals, rank }` for each of players, best first by metric. Equal scores share a
 * rank. Players below metric.minAttempts follow, most attempts first, with rank null.
 */
export function rankPlayers(players, totalsByPlayerId, { minAttempts, getScore }) {
  const entries = players
    .map((player) => ({
      player,
      totals: totalsByPlayerId[player.userId] ?? EMPTY_TOTALS,
      rank: null,
    }))
    .sort((first, second) => second.totals.attempts - first.totals.attempts);

  const rankedEntries = entries
    .filter(({ totals }) => totals.attempts >= minAttempts)
    .sort((first, second) => getScore(second.totals) - getScore(first.totals));
  const scores = rankedEntries.map(({ totals }) => getScore(totals));

  return [
    ...rankedEntries.map((entry, index) => ({ ...entry, rank: scores.indexOf(scores[index]) + 1 })),
    ...entries.filter(({ totals }) => totals.attempts < minAttempts),
  ];
}
