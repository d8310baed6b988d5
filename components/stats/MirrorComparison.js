import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/theme';
import { EMPTY_TOTALS } from '../../functions/domain/totals.js';
import { getZone } from '../../functions/domain/zones.js';
import { describeTotals, formatTotals } from '../../utils/format';
import { describeMirroredZone, getMirroredZoneId } from '../../utils/stats/mirroredZones';
import { AppText } from '../common/AppText';
import { CardList } from '../common/CardList';
import { PercentageFigure } from '../common/Figure';
import { ListRow } from '../common/ListRow';
import { CourtThumbnail } from '../court/CourtThumbnail';
import { SectionLabel } from '../layout/SectionHeader';

/** The zone that mirrors zoneId, or nothing for a centre zone. onPress receives the mirrored id. */
export function MirrorComparison({ zoneId, zoneTotals, onPress }) {
  const mirroredZoneId = getMirroredZoneId(zoneId);
  if (mirroredZoneId === null) return null;

  const { name } = getZone(mirroredZoneId);
  const mirroredTotals = zoneTotals[mirroredZoneId] ?? EMPTY_TOTALS;
  const comparison = describeMirroredZone(zoneTotals[zoneId] ?? EMPTY_TOTALS, mirroredTotals);

  return (
    <>
      <SectionLabel title="Other side" />
      <CardList>
        <ListRow
          aria-label={`Other side, ${name}, ${describeTotals(mirroredTotals)}, ${comparison}`}
          leading={<CourtThumbnail zoneIds={[mirroredZoneId]} />}
          title={name}
          subtitle={comparison}
          trailing={
            <View style={styles.result}>
              <PercentageFigure totals={mirroredTotals} />
              <AppText variant="caption" color={COLORS.textSecondary}>
                {formatTotals(mirroredTotals)}
              </AppText>
            </View>
          }
          onPress={() => onPress(mirroredZoneId)}
        />
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'flex-end' },
});
