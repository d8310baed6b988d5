import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { PercentageFigure } from '../common/Figure';

/** totals is undefined until the player's sessions are known. */
export function PlayerHeader({ player, totals }) {
  return (
    <View style={styles.row}>
      <Avatar name={player.displayName} size={56} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {player.displayName}
        </AppText>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {player.shareFreeSessions ? 'Assigned and shared sessions' : 'Assigned sessions only'}
        </AppText>
      </View>
      {totals && <PercentageFigure totals={totals} size="lg" color={COLORS.primary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
