import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getDrillTotals } from '../../functions/domain/progress.js';
import { sumTotalsByKey } from '../../functions/domain/totals.js';
import { formatDrillTargets } from '../../utils/assignments/labels';
import { CardList } from '../common/CardList';
import { PercentageFigure } from '../common/Figure';
import { ListRow } from '../common/ListRow';
import { CourtThumbnail } from '../court/CourtThumbnail';
import { SectionHeader } from '../layout/SectionHeader';

/** Each drill's zones and targets, with the combined FG% of all results. */
export function TeamDrillResults({ drills, results }) {
  const drillTotals = sumTotalsByKey(results.map((result) => result.drillTotals));
  return (
    <View style={styles.section}>
      <SectionHeader title="Drills" caption="Team FG%" />
      <CardList>
        {drills.map((drill) => (
          <ListRow
            key={drill.id}
            accessible
            leading={<CourtThumbnail zoneIds={drill.zoneIds} />}
            title={drill.name}
            subtitle={formatDrillTargets(drill)}
            trailing={<PercentageFigure totals={getDrillTotals(drill, drillTotals)} />}
          />
        ))}
      </CardList>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.md },
});
