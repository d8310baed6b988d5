import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/theme';
import { getDrillTotals, isDrillComplete } from '../../functions/domain/progress.js';
import {
  formatDrillMakes,
  formatDrillReps,
  formatZoneNames,
} from '../../utils/workouts/workoutText';
import { AppText } from '../common/AppText';
import { CardList } from '../common/CardList';
import { Figure } from '../common/Figure';
import { ListRow } from '../common/ListRow';
import { CourtThumbnail } from '../court/CourtThumbnail';
import { BottomSheet } from '../overlay/BottomSheet';

function getDrillStatus(isCurrent, isComplete) {
  if (isCurrent) return { label: 'Now', color: COLORS.primary };
  return isComplete ? { label: 'Done', color: COLORS.success } : null;
}

function DrillOption({ drill, position, drillTotals, isCurrent, onPress }) {
  const totals = getDrillTotals(drill, drillTotals);
  const title = `${position}. ${drill.name}`;
  const status = getDrillStatus(isCurrent, isDrillComplete(drill, drillTotals));
  return (
    <ListRow
      aria-label={`${title}, ${formatDrillReps(drill, totals)}, ${formatZoneNames(drill.zoneIds)}`}
      aria-selected={isCurrent}
      leading={<CourtThumbnail zoneIds={drill.zoneIds} />}
      title={title}
      subtitle={formatDrillMakes(drill, totals)}
      trailing={
        <View style={styles.progress}>
          <Figure value={totals.attempts} suffix={`/${drill.repTarget}`} />
          {status && (
            <AppText variant="overline" color={status.color}>
              {status.label}
            </AppText>
          )}
        </View>
      }
      onPress={onPress}
    />
  );
}

/** Lists workout's drills with their progress. Picking one closes the sheet. */
export function DrillPickerSheet({ workout, currentDrill, drillTotals, onPick, onDismiss }) {
  function pickDrill(drill) {
    onDismiss();
    onPick(drill.id);
  }

  return (
    <BottomSheet title={workout.name} onDismiss={onDismiss}>
      <CardList>
        {workout.drills.map((drill, index) => (
          <DrillOption
            key={drill.id}
            drill={drill}
            position={index + 1}
            drillTotals={drillTotals}
            isCurrent={drill.id === currentDrill.id}
            onPress={() => pickDrill(drill)}
          />
        ))}
      </CardList>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: 'flex-end' },
});
