import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { formatCount, formatQuantity } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Figure } from '../common/Figure';

const BAR_WIDTH = 18;
const MAX_BAR_HEIGHT = 48;
const MIN_BAR_HEIGHT = 4;

function DayBar({ date, attempts, maxAttempts, isToday }) {
  const height = Math.max(MIN_BAR_HEIGHT, (attempts / maxAttempts) * MAX_BAR_HEIGHT);
  const backgroundColor = attempts > 0 ? COLORS.primary : COLORS.controlSelected;
  return (
    <View style={styles.day}>
      <View style={styles.barArea}>
        <View style={[styles.bar, { height, backgroundColor }]} />
      </View>
      <AppText
        variant={isToday ? 'microStrong' : 'micro'}
        color={isToday ? COLORS.text : COLORS.textSecondary}
        align="center"
      >
        {dayjs(date).format('dd')[0]}
      </AppText>
    </View>
  );
}

/** This week's attempts. Each of days is `{ date, attempts }`. */
export function WeekVolumeCard({ days, today }) {
  const weekAttempts = days.reduce((sum, day) => sum + day.attempts, 0);
  const maxAttempts = Math.max(1, ...days.map((day) => day.attempts));
  const dayDescriptions = days
    .filter((day) => day.attempts > 0)
    .map((day) => `${dayjs(day.date).format('dddd')} ${day.attempts}`);
  const description = ['This week', formatQuantity(weekAttempts, 'shot'), ...dayDescriptions];

  return (
    <Card accessible aria-label={description.join(', ')} style={styles.card}>
      <View style={styles.summary}>
        <AppText variant="overline" color={COLORS.textSecondary}>
          This week
        </AppText>
        <View style={styles.total}>
          <Figure value={formatCount(weekAttempts)} size="lg" />
          <AppText variant="caption" color={COLORS.textSecondary}>
            {weekAttempts === 1 ? 'shot' : 'shots'}
          </AppText>
        </View>
      </View>
      <View style={styles.days}>
        {days.map((day) => (
          <DayBar key={day.date} {...day} maxAttempts={maxAttempts} isToday={day.date === today} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  summary: { flex: 1 },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
  days: { flexDirection: 'row', gap: SPACING.sm },
  day: { width: BAR_WIDTH, gap: SPACING.xs },
  barArea: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderRadius: RADII.thumbnail },
});
