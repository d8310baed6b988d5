import { COLORS } from '../../constants/theme';
import { wrapAtSeparators } from '../../utils/lineBreaks';
import { AppText } from './AppText';

/** The secondary lines of a row or card. */
export function Subtitle({ text }) {
  return (
    <AppText variant="caption" color={COLORS.textSecondary}>
      {text.split('\n').map(wrapAtSeparators).join('\n')}
    </AppText>
  );
}
