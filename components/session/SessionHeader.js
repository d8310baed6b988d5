import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { formatRelativeDate, formatTimeOfDay, getLocalDate } from '../../utils/dates';
import { getSessionTitle } from '../../utils/format';
import { AppText } from '../common/AppText';
import { PercentageFigure } from '../common/Figure';

/** A session's title, start time and FG%. children follow the start time. */
export function SessionHeader({ session, today, children }) {
  const date = formatRelativeDate(getLocalDate(session.startedAt), today);
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {getSessionTitle(session)}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" color={COLORS.textSecondary}>
            {`${date} · ${formatTimeOfDay(session.startedAt)}`}
          </AppText>
          {children}
        </View>
      </View>
      <PercentageFigure totals={session} size="xl" color={COLORS.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
