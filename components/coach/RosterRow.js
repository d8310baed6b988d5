import { memo } from 'react';

import { formatPercentage, formatQuantity } from '../../utils/format';
import { Avatar } from '../common/Avatar';
import { PercentageFigure } from '../common/Figure';
import { ListRow } from '../common/ListRow';

function formatVolume(player, totals) {
  if (totals.attempts > 0) return formatQuantity(totals.attempts, 'shot');
  return player.shareFreeSessions ? 'No shots' : 'No assigned shots';
}

/** attempts and makes are undefined until known, and counts is undefined when nothing is assigned. */
export const RosterRow = memo(function RosterRow({ player, attempts, makes, counts, onPress }) {
  const totals = attempts === undefined ? undefined : { attempts, makes };
  const subtitle = [
    totals && formatVolume(player, totals),
    counts && `${counts.completedCount}/${counts.assignedCount} done`,
  ]
    .filter(Boolean)
    .join(' · ');
  const percentageLabel = totals?.attempts > 0 && formatPercentage(totals);

  return (
    <ListRow
      aria-label={[player.displayName, subtitle, percentageLabel].filter(Boolean).join(', ')}
      leading={<Avatar name={player.displayName} />}
      title={player.displayName}
      subtitle={subtitle}
      trailing={totals && <PercentageFigure totals={totals} />}
      hasChevron
      onPress={() => onPress(player.userId)}
    />
  );
});
