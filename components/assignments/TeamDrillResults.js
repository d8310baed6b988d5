import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { sumDrillTotals } from '../../functions/domain/totals.js';
import { SectionHeader } from '../layout/SectionHeader';
import { DrillList } from '../workouts/DrillList';

/** Each drill's zones and targets, with the combined FG% of all results. */
export function TeamDrillResults({ drills, results }) {
  const drillTotals = sumDrillTotals(results);
  return (
    <View style={styles.section}>
      <SectionHeader title="Drills" caption="Team FG%" />
      <DrillList drills={drills} drillTotals={drillTotals} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.md },
});
