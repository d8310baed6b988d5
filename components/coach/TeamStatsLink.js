import { sumTotals, sumZoneTotals } from '../../functions/domain/totals.js';
import { formatPercentage, formatQuantity } from '../../utils/format';
import { MIN_SAMPLE_ATTEMPTS } from '../../utils/heatScale';
import { CardList } from '../common/CardList';
import { ListRow } from '../common/ListRow';
import { CourtThumbnail } from '../court/CourtThumbnail';

/** Opens Team Stats, and previews it with sessions, those of the last 7 days. */
export function TeamStatsLink({ sessions = [], onPress }) {
  const totals = sumTotals(sessions);
  const zoneTotals = sumZoneTotals(sessions);
  const subtitle =
    totals.attempts > 0
      ? `${formatPercentage(totals)} on ${formatQuantity(totals.attempts, 'shot')} in 7 days`
      : 'Heat map and ranking';

  return (
    <CardList>
      <ListRow
        leading={<CourtThumbnail zoneTotals={zoneTotals} minAttempts={MIN_SAMPLE_ATTEMPTS} />}
        title="Team Stats"
        subtitle={subtitle}
        hasChevron
        onPress={() => onPress()}
      />
    </CardList>
  );
}
