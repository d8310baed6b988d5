import { StyleSheet, View } from 'react-native';

import { COLORS, getTintColor, ICON_SIZES, RADII, SPACING } from '../../constants/theme';
import {
  getDrillTotals,
  isDrillComplete,
  isWorkoutComplete,
} from '../../functions/domain/progress.js';
import { ROW_HEIGHTS } from '../../utils/live/liveLayout';
import { getOffTargetWarning } from '../../utils/live/liveText';
import {
  formatDrillReps,
  formatZoneNames,
  formatZoneNumbers,
} from '../../utils/workouts/workoutText';
import { AppText } from '../common/AppText';
import { Figure } from '../common/Figure';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { ProgressBar } from '../common/ProgressBar';

const COMPLETE_NOTICE = {
  icon: 'check-circle',
  color: COLORS.success,
  message: 'All drills done.\nTap Finish, or keep shooting.',
};

function getNotice({ drills, drill, drillTotals, selectedZoneId }) {
  const warning = getOffTargetWarning(drill, selectedZoneId);
  if (warning) return { icon: 'alert-outline', color: COLORS.warning, message: warning };
  return isWorkoutComplete(drills, drillTotals) ? COMPLETE_NOTICE : null;
}

function StripNotice({ icon, color, message }) {
  return (
    <>
      <Icon name={icon} color={color} />
      <AppText variant="captionStrong" color={color} numberOfLines={2} style={styles.fill}>
        {message}
      </AppText>
    </>
  );
}

function DrillTitle({ drill, position, isCompact }) {
  return (
    <View style={styles.fill}>
      <View style={styles.titleRow}>
        <AppText
          variant={isCompact ? 'captionStrong' : 'bodyStrong'}
          numberOfLines={1}
          style={styles.title}
        >
          {drill.name}
        </AppText>
        {isCompact && (
          <AppText
            variant="micro"
            color={COLORS.textSecondary}
            numberOfLines={1}
            style={styles.position}
          >
            {`${position} · ${formatZoneNumbers(drill.zoneIds)}`}
          </AppText>
        )}
        <Icon name="chevron-down" size={ICON_SIZES.sm} color={COLORS.textSecondary} />
      </View>
      {!isCompact && (
        <AppText variant="caption" color={COLORS.textSecondary} numberOfLines={1}>
          {`Drill ${position} · ${formatZoneNames(drill.zoneIds)}`}
        </AppText>
      )}
    </View>
  );
}

function DrillBars({ drills, drillTotals }) {
  return (
    <View style={styles.bars}>
      {drills.map((drill) => (
        <ProgressBar
          key={drill.id}
          value={getDrillTotals(drill, drillTotals).attempts}
          max={drill.repTarget}
          color={isDrillComplete(drill, drillTotals) ? COLORS.success : COLORS.primary}
          style={[styles.bar, { flex: drill.repTarget }]}
        />
      ))}
    </View>
  );
}

/** The current drill and its progress. A notice replaces them without changing the strip's height. */
export function DrillStrip({ drills, drill, drillTotals, selectedZoneId, isCompact, onPress }) {
  const totals = getDrillTotals(drill, drillTotals);
  const position = `${drills.indexOf(drill) + 1} of ${drills.length}`;
  const notice = getNotice({ drills, drill, drillTotals, selectedZoneId });
  const description = `Drill ${position}, ${drill.name}, ${formatDrillReps(drill, totals)}`;

  return (
    <PressableScale
      aria-label={notice ? `${description}. ${notice.message}` : description}
      accessibilityHint="Opens the list of drills"
      onPress={() => onPress()}
      style={[
        styles.strip,
        { height: isCompact ? ROW_HEIGHTS.compactStrip : ROW_HEIGHTS.strip },
        notice && { backgroundColor: getTintColor(notice.color) },
      ]}
    >
      <View style={styles.row}>
        {notice ? (
          <StripNotice {...notice} />
        ) : (
          <DrillTitle drill={drill} position={position} isCompact={isCompact} />
        )}
        <Figure
          value={totals.attempts}
          suffix={`/${drill.repTarget}`}
          size={isCompact ? 'sm' : 'md'}
        />
      </View>
      {!notice && <DrillBars drills={isCompact ? [drill] : drills} drillTotals={drillTotals} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  strip: {
    justifyContent: 'space-evenly',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: COLORS.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
  position: { flexShrink: 0, maxWidth: '50%' },
  bars: { flexDirection: 'row', gap: 3, marginBottom: 2 },
  bar: { minWidth: 6 },
});
