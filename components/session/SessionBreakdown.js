import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { formatCount, formatElapsedTime, NO_VALUE } from '../../utils/format';
import { StatTiles } from '../common/StatTiles';
import { HeatMap } from '../court/HeatMap';
import { SectionLabel } from '../layout/SectionHeader';
import { DrillResults } from './DrillResults';
import { ZoneResults } from './ZoneResults';

function createTiles({ attempts, makes, startedAt, endedAt }) {
  return [
    { label: 'Makes', value: formatCount(makes) },
    { label: 'Misses', value: formatCount(attempts - makes) },
    { label: 'Time', value: endedAt === null ? NO_VALUE : formatElapsedTime(endedAt - startedAt) },
  ];
}

/**
 * A session's totals, map, drills and zones. The drills also count earlierSessions, the sessions of
 * the same assignment that this one resumed.
 */
export function SessionBreakdown({ session, earlierSessions = [] }) {
  return (
    <View style={styles.container}>
      <StatTiles tiles={createTiles(session)} />
      <HeatMap zoneTotals={session.zoneTotals} isSingleSession />
      {earlierSessions.length > 0 && (
        <SectionLabel title={`Drill totals across ${earlierSessions.length + 1} sessions`} />
      )}
      {session.workout && <DrillResults session={session} earlierSessions={earlierSessions} />}
      <SectionLabel title="By zone" />
      <ZoneResults zoneTotals={session.zoneTotals} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
});
