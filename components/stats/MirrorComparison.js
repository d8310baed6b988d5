import { EMPTY_TOTALS } from '../../functions/domain/totals.js';
import { getZone } from '../../functions/domain/zones.js';
import { describeTotals } from '../../utils/format';
import { describeMirroredZone, getMirroredZoneId } from '../../utils/stats/mirroredZones';
import { CardList } from '../common/CardList';
import { ListRow } from '../common/ListRow';
import { TotalsFigure } from '../common/TotalsFigure';
import { CourtThumbnail } from '../court/CourtThumbnail';

/** The zone that mirrors zoneId, or nothing for a center zone. onPress receives the mirrored id. */
export function MirrorComparison({ zoneId, zoneTotals, onPress }) {
  const mirroredZoneId = getMirroredZoneId(zoneId);
  if (mirroredZoneId === null) return null;

  const { name } = getZone(mirroredZoneId);
  const mirroredTotals = zoneTotals[mirroredZoneId] ?? EMPTY_TOTALS;
  const comparison = describeMirroredZone(zoneTotals[zoneId] ?? EMPTY_TOTALS, mirroredTotals);

  return (
    <CardList>
      <ListRow
        aria-label={`Other side, ${name}, ${describeTotals(mirroredTotals)}, ${comparison}`}
        leading={<CourtThumbnail zoneIds={[mirroredZoneId]} />}
        title={`vs. ${name}`}
        subtitle={comparison}
        trailing={<TotalsFigure totals={mirroredTotals} />}
        onPress={() => onPress(mirroredZoneId)}
      />
    </CardList>
  );
}
