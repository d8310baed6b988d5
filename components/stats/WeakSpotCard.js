import { StyleSheet } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { getZone } from '../../functions/domain/zones.js';
import { formatPercentage, formatQuantity } from '../../utils/format';
import { preventLineBreaks } from '../../utils/lineBreaks';
import {
  findMostAttemptedZone,
  findWeakSpot,
  MIN_WEAK_SPOT_ATTEMPTS,
} from '../../utils/stats/weakSpot';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconSquare } from '../common/IconSquare';
import { ListRow } from '../common/ListRow';

function describeMissingData(zoneTotals) {
  const requirement = `It takes ${MIN_WEAK_SPOT_ATTEMPTS} shots from one zone, free throws aside.`;
  const closest = findMostAttemptedZone(zoneTotals);
  if (!closest) return requirement;

  const missingAttempts = MIN_WEAK_SPOT_ATTEMPTS - closest.totals.attempts;
  return `${requirement} ${getZone(closest.zoneId).name} needs ${missingAttempts} more.`;
}

/** The weak spot in zoneTotals, or what is needed to find one. onAction receives the zone's id. */
export function WeakSpotCard({ zoneTotals, actionLabel, onAction }) {
  const weakSpot = findWeakSpot(zoneTotals);
  if (!weakSpot) {
    return (
      <Card style={styles.card}>
        <ListRow
          leading={<IconSquare icon="snowflake" color={COLORS.textSecondary} />}
          title="No weak spot yet"
          subtitle={describeMissingData(zoneTotals)}
        />
      </Card>
    );
  }

  const { zoneId, totals } = weakSpot;
  return (
    <Card accentColor={COLORS.assigned} style={styles.card}>
      <ListRow
        leading={<IconSquare icon="snowflake" color={COLORS.assigned} />}
        title={`Weak spot: ${preventLineBreaks(getZone(zoneId).name)}`}
        subtitle={`${formatPercentage(totals)} on ${formatQuantity(totals.attempts, 'shot')}`}
        trailing={<Button label={actionLabel} size="pill" onPress={() => onAction(zoneId)} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: SPACING.md },
});
