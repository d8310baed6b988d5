import { StyleSheet, View } from 'react-native';

import { COLORS, MEDAL_COLORS, SPACING } from '../../constants/theme';
import { RANKING_METRICS } from '../../utils/coach/ranking';
import {
  describeTotals,
  formatCount,
  formatPercentage,
  formatQuantity,
  formatTotals,
  NO_VALUE,
} from '../../utils/format';
import { Avatar } from '../common/Avatar';
import { Figure, PercentageFigure } from '../common/Figure';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

function Rank({ rank }) {
  const medalColor = MEDAL_COLORS[rank - 1];
  return (
    <View style={styles.rank}>
      {medalColor && <Icon name="trophy" size={16} color={medalColor} />}
      <Figure value={rank ?? NO_VALUE} size="sm" color={medalColor ?? COLORS.textSecondary} />
    </View>
  );
}

function getResultProps({ totals, rank }, metric) {
  if (totals.attempts === 0) return { subtitle: 'No shots' };
  if (rank === null) {
    return { subtitle: `${formatQuantity(totals.attempts, 'shot')}, needs ${metric.minAttempts}` };
  }
  if (metric === RANKING_METRICS.percentage) {
    return { subtitle: formatTotals(totals), trailing: <PercentageFigure totals={totals} /> };
  }
  return {
    subtitle: `${formatQuantity(totals.makes, 'make')} · ${formatPercentage(totals)}`,
    trailing: <Figure value={formatCount(totals.attempts)} />,
  };
}

/** One entry of rankPlayers. onPress receives the player's id. */
export function RankingRow({ entry, metric, onPress }) {
  const { player, totals, rank } = entry;
  return (
    <ListRow
      aria-label={`${rank === null ? 'Unranked' : `Rank ${rank}`}, ${player.displayName}, ${describeTotals(totals)}`}
      leading={
        <>
          <Rank rank={rank} />
          <Avatar name={player.displayName} />
        </>
      }
      title={player.displayName}
      onPress={() => onPress(player.userId)}
      {...getResultProps(entry, metric)}
    />
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: SPACING.xl, alignItems: 'center' },
});
