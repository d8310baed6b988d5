import { RANKING_METRICS, rankPlayers } from '../../../utils/coach/ranking';

const PLAYERS = ['ana', 'ben', 'cai', 'dee'].map((userId) => ({ userId }));

function listRanks(totalsByPlayerId, metric) {
  return rankPlayers(PLAYERS, totalsByPlayerId, metric).map(
    ({ player, rank }) => `${player.userId} ${rank}`,
  );
}

const TOTALS = {
  ana: { attempts: 20, makes: 10 },
  ben: { attempts: 100, makes: 40 },
  cai: { attempts: 19, makes: 19 },
};

test('ranks by shots, and leaves a player without shots unranked', () => {
  expect(listRanks(TOTALS, RANKING_METRICS.attempts)).toEqual([
    'ben 1',
    'ana 2',
    'cai 3',
    'dee null',
  ]);
});

test('ranks by FG% only the players with at least 20 attempts', () => {
  expect(listRanks(TOTALS, RANKING_METRICS.percentage)).toEqual([
    'ana 1',
    'ben 2',
    'cai null',
    'dee null',
  ]);
});

test('gives equal percentages one rank and skips the next', () => {
  const totals = { ...TOTALS, cai: { attempts: 40, makes: 20 } };

  expect(listRanks(totals, RANKING_METRICS.percentage)).toEqual([
    'cai 1',
    'ana 1',
    'ben 3',
    'dee null',
  ]);
});
