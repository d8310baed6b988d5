import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { PercentageFigure } from '../common/Figure';

const MAX_LARGE_NAME_LENGTH = 12;

/** totals is undefined until the player's sessions are known. */
export function PlayerHeader({ player, totals }) {
  const isNameLong = player.displayName.length > MAX_LARGE_NAME_LENGTH;
  const figureColor = totals?.attempts > 0 ? COLORS.primary : COLORS.textSecondary;

  return (
    <View style={styles.row}>
      <Avatar name={player.displayName} size={56} />
      <View style={styles.text}>
        <View style={styles.row}>
          <AppText
            role="heading"
            variant={isNameLong ? 'heading' : 'longTitle'}
            style={styles.text}
          >
            {player.displayName}
          </AppText>
          {totals && <PercentageFigure totals={totals} size="lg" color={figureColor} />}
        </View>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {player.shareFreeSessions ? 'Assigned and shared sessions' : 'Assigned sessions only'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
