import { StyleSheet } from 'react-native';

import { describeTotals } from '../../utils/format';
import { MIN_SAMPLE_ATTEMPTS } from '../../utils/heatScale';
import { formatDifference } from '../../utils/stats/percentages';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconSquare } from '../common/IconSquare';
import { ListRow } from '../common/ListRow';
import { Skeleton } from '../feedback/Skeleton';
import { HISTORY_FAILURES } from '../history/HistoryFallback';
import { ChangePill } from '../stats/ChangePill';
import { HERO_HEIGHT, PercentageHero } from '../stats/PercentageHero';
import { FirstSessionCard } from './FirstSessionCard';

function FailureCard({ icon, color, title, message, actionLabel, onAction }) {
  return (
    <Card isHero style={styles.failureCard}>
      <ListRow
        leading={<IconSquare icon={icon} color={color} size={48} />}
        title={title}
        subtitle={message}
        style={styles.failureRow}
      />
      {actionLabel && (
        <Button label={actionLabel} variant="secondary" size="pill" onPress={onAction} />
      )}
    </Card>
  );
}

/** Home's hero: the overall FG%, or the reason that there is none. */
export function OverallCard({ overview, historyStatus, isCompact, onRetry, onOpenStats }) {
  const { totals, zoneTotals, weekChange } = overview;

  if (totals.attempts === 0) {
    if (historyStatus === 'complete') return <FirstSessionCard isCompact={isCompact} />;
    const failure = HISTORY_FAILURES[historyStatus];
    if (failure) return <FailureCard {...failure} onAction={onRetry} />;
    return <Skeleton blockHeights={[HERO_HEIGHT]} />;
  }

  const hasChange = weekChange !== null;
  const changeDescription = hasChange ? `, ${formatDifference(weekChange)} this week` : '';
  return (
    <PercentageHero
      label="Overall FG%"
      totals={totals}
      pill={hasChange && <ChangePill change={weekChange} caption="this week" />}
      thumbnailProps={{ zoneTotals, minAttempts: MIN_SAMPLE_ATTEMPTS }}
      aria-label={`Overall, ${describeTotals(totals)}${changeDescription}`}
      accessibilityHint="Opens Court Stats"
      onPress={onOpenStats}
    />
  );
}

const styles = StyleSheet.create({
  failureCard: { minHeight: HERO_HEIGHT, justifyContent: 'center' },
  failureRow: { paddingVertical: 0 },
});
