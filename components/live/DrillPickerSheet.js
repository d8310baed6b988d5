import { COLORS } from '../../constants/theme';
import { getDrillTotals, isDrillComplete } from '../../functions/domain/progress.js';
import {
  formatMakeProgress,
  formatRepProgress,
  formatZoneNames,
} from '../../utils/session/drillText';
import { CardList } from '../common/CardList';
import { Figure } from '../common/Figure';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { CourtThumbnail } from '../court/CourtThumbnail';
import { BottomSheet } from '../overlay/BottomSheet';

function DrillOption({ drill, drillTotals, isCurrent, onPress }) {
  const totals = getDrillTotals(drill, drillTotals);
  const isComplete = isDrillComplete(drill, drillTotals);
  return (
    <ListRow
      aria-label={`${drill.name}, ${formatRepProgress(drill, totals)}, ${formatZoneNames(drill.zoneIds)}`}
      aria-selected={isCurrent}
      leading={<CourtThumbnail zoneIds={drill.zoneIds} />}
      title={drill.name}
      subtitle={formatMakeProgress(drill, totals)}
      badge={
        <>
          {isCurrent && <Pill label="Now" color={COLORS.primary} />}
          {isComplete && !isCurrent && <Pill label="Done" color={COLORS.success} />}
        </>
      }
      trailing={
        <Figure
          value={totals.attempts}
          suffix={`/${drill.repTarget}`}
          color={isComplete ? COLORS.success : COLORS.text}
        />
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
        {workout.drills.map((drill) => (
          <DrillOption
            key={drill.id}
            drill={drill}
            drillTotals={drillTotals}
            isCurrent={drill.id === currentDrill.id}
            onPress={() => pickDrill(drill)}
          />
        ))}
      </CardList>
    </BottomSheet>
  );
}
