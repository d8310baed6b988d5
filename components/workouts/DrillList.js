import { getDrillTotals } from '../../functions/domain/progress.js';
import { formatDrillTargets } from '../../utils/workouts/workoutText';
import { CardList } from '../common/CardList';
import { PercentageFigure } from '../common/Figure';
import { ListRow } from '../common/ListRow';
import { CourtThumbnail } from '../court/CourtThumbnail';

/** The zones and targets of each of drills, and with drillTotals also its FG%. */
export function DrillList({ drills, drillTotals }) {
  return (
    <CardList>
      {drills.map((drill) => (
        <ListRow
          key={drill.id}
          accessible
          leading={<CourtThumbnail zoneIds={drill.zoneIds} />}
          title={drill.name}
          subtitle={formatDrillTargets(drill)}
          trailing={drillTotals && <PercentageFigure totals={getDrillTotals(drill, drillTotals)} />}
        />
      ))}
    </CardList>
  );
}
