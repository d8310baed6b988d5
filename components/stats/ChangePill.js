import { COLORS } from '../../constants/theme';
import { formatDifference } from '../../utils/stats/percentages';
import { Pill } from '../common/Pill';

function getAppearance(change) {
  if (change > 0) return { icon: 'trending-up', color: COLORS.success };
  if (change < 0) return { icon: 'trending-down', color: COLORS.danger };
  return { icon: 'trending-neutral', color: COLORS.textSecondary };
}

/** A difference in percentage points, followed by caption: "+2.4 this week". */
export function ChangePill({ change, caption }) {
  return <Pill label={`${formatDifference(change)} ${caption}`} {...getAppearance(change)} />;
}
