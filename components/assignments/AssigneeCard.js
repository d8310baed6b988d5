import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { getDrillTotals } from '../../functions/domain/progress.js';
import { STATE_LABELS } from '../../utils/assignments/assignmentText';
import { formatRelativeDate, formatTimeOfDay, getLocalDate } from '../../utils/dates';
import { describeTotals } from '../../utils/format';
import { formatWorkoutProgress } from '../../utils/workouts/workoutText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { CardHeading } from '../common/CardHeading';
import { Pill } from '../common/Pill';
import { DrillPercentages } from './DrillPercentages';
import { RepProgressBar } from './RepProgressBar';

const SHOOTING_PILL = { label: 'Shooting now', color: COLORS.primary, isLive: true };
const PILLS_BY_STATE = {
  inProgress: { label: STATE_LABELS.inProgress, icon: 'progress-clock', color: COLORS.assigned },
  completed: { label: STATE_LABELS.completed, icon: 'check-circle', color: COLORS.success },
};

function formatCompletionTime(completedAt, today) {
  return `${formatRelativeDate(getLocalDate(completedAt), today)}, ${formatTimeOfDay(completedAt)}`;
}

/** The result of an assignee who has started. onPress receives the player's id. */
export function AssigneeCard({ result, drills, today, onPress }) {
  const { playerId, displayName, state, drillTotals, completedAt, isLate, isShooting } = result;
  const pill = isShooting ? SHOOTING_PILL : PILLS_BY_STATE[state];
  const subtitle =
    state === 'completed'
      ? formatCompletionTime(completedAt, today)
      : formatWorkoutProgress(drills, drillTotals);
  const drillDescriptions = drills.map(
    (drill) => `${drill.name}, ${describeTotals(getDrillTotals(drill, drillTotals))}`,
  );

  return (
    <Card
      aria-label={[displayName, pill.label, isLate && 'Late', subtitle, ...drillDescriptions]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(playerId)}
      style={styles.card}
    >
      <CardHeading
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={subtitle}
        trailing={
          <View style={styles.pills}>
            <Pill {...pill} />
            {isLate && <Pill label="Late" icon="clock-alert-outline" color={COLORS.warning} />}
          </View>
        }
      />
      <RepProgressBar drills={drills} drillTotals={drillTotals} color={pill.color} />
      <DrillPercentages drills={drills} drillTotals={drillTotals} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md, paddingVertical: SPACING.md },
  pills: { alignItems: 'flex-end', gap: SPACING.xs },
});
