import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { EMPTY_TOTALS } from '../../functions/domain/totals.js';
import { describeTotals } from '../../utils/format';
import { formatWorkoutSize } from '../../utils/workouts/workoutText';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { PercentageFigure } from '../common/Figure';
import { ListRow } from '../common/ListRow';
import { WorkoutThumbnail } from './WorkoutThumbnail';

function ResultFigure({ label, result, color }) {
  return (
    <View accessible aria-label={`${label}: ${result ? describeTotals(result) : 'none yet'}`}>
      <AppText variant="overline" color={COLORS.textSecondary}>
        {label}
      </AppText>
      <PercentageFigure
        totals={result ?? EMPTY_TOTALS}
        color={result ? color : COLORS.textSecondary}
      />
    </View>
  );
}

function WorkoutResults({ lastResult, bestResult }) {
  if (!lastResult) {
    return (
      <AppText variant="captionStrong" color={COLORS.textSecondary}>
        No result yet
      </AppText>
    );
  }
  return (
    <>
      <ResultFigure label={lastResult.isComplete ? 'Last' : 'Last, partial'} result={lastResult} />
      <ResultFigure label="Best" result={bestResult} color={COLORS.primary} />
    </>
  );
}

/** A built-in workout with the player's last and best result. */
export function WorkoutCard({ workout, lastResult, bestResult, isHistoryLoaded, onOpen, onStart }) {
  const { name, instruction, drills } = workout;
  const size = formatWorkoutSize(drills);

  return (
    <Card>
      <ListRow
        aria-label={`${name}, ${size}`}
        leading={<WorkoutThumbnail workout={workout} width={64} />}
        title={name}
        subtitle={size}
        hasChevron
        onPress={() => onOpen(workout)}
        style={styles.heading}
      />
      <AppText variant="caption" color={COLORS.textSecondary}>
        {instruction}
      </AppText>
      <View style={styles.footer}>
        <View style={styles.results}>
          {isHistoryLoaded && <WorkoutResults lastResult={lastResult} bestResult={bestResult} />}
        </View>
        <Button
          label="Start"
          accessibilityLabel={`Start ${name}`}
          icon="play"
          size="pill"
          variant="secondary"
          onPress={() => onStart(workout)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: 0 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.md,
    marginBottom: -SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: COLORS.divider,
  },
  results: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
});
