import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { calculateTrend } from '../../utils/stats/weeks';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ChangePill } from './ChangePill';
import { WeeklyChart } from './WeeklyChart';

const SCREEN_AND_CARD_PADDING = 4 * SPACING.lg;

/** FG% by week. Each of weeks is `{ startDate, totals }`. */
export function WeeklyTrendCard({ weeks }) {
  const chartWidth = useWindowDimensions().width - SCREEN_AND_CARD_PADDING;
  const trend = calculateTrend(weeks);
  const hasShots = weeks.some((week) => week.totals.attempts > 0);

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="overline" color={COLORS.textSecondary}>
          FG% by week
        </AppText>
        {trend && <ChangePill change={trend.change} caption={`in ${trend.weekCount} weeks`} />}
      </View>
      {hasShots ? (
        <WeeklyChart weeks={weeks} width={chartWidth} />
      ) : (
        <AppText
          color={COLORS.textSecondary}
        >{`No shots in the last ${weeks.length} weeks.`}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
