import { StyleSheet, View } from 'react-native';

import { RADII, SIZES } from '../../constants/theme';
import { ZONES } from '../../functions/domain/zones.js';
import { describeTotals, formatCount, formatQuantity } from '../../utils/format';
import { getHeatColor } from '../../utils/heatScale';
import { CardList } from '../common/CardList';
import { Figure, PercentageFigure } from '../common/Figure';
import { ListRow } from '../common/ListRow';

function ZoneRow({ zone, totals }) {
  const heatColor = getHeatColor(totals);
  return (
    <ListRow
      accessible
      aria-label={`Zone ${zone.id}, ${zone.name}, ${describeTotals(totals)}`}
      leading={
        <View style={[styles.zoneNumber, { backgroundColor: heatColor.fill }]}>
          <Figure value={zone.id} size="sm" color={heatColor.text} />
        </View>
      }
      title={zone.name}
      subtitle={`Made ${formatCount(totals.makes)} of ${formatQuantity(totals.attempts, 'shot')}`}
      trailing={<PercentageFigure totals={totals} />}
    />
  );
}

/** The counts and FG% of each zone that has attempts. */
export function ZoneResults({ zoneTotals }) {
  return (
    <CardList>
      {ZONES.filter((zone) => zoneTotals[zone.id]?.attempts > 0).map((zone) => (
        <ZoneRow key={zone.id} zone={zone} totals={zoneTotals[zone.id]} />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  zoneNumber: {
    width: SIZES.iconSquare,
    height: SIZES.iconSquare,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
