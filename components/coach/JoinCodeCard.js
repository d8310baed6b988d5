import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Figure } from '../common/Figure';
import { IconButton } from '../common/IconButton';

export function JoinCodeCard({ joinCode, onCopy, onShare, onRegenerate }) {
  return (
    <Card isHero style={styles.card}>
      <View accessible aria-label={`Join code ${[...joinCode].join(' ')}`} style={styles.text}>
        <AppText variant="overline" color={COLORS.textSecondary}>
          Join code
        </AppText>
        <Figure
          value={joinCode}
          size="lg"
          color={COLORS.primary}
          adjustsFontSizeToFit
          style={styles.code}
        />
      </View>
      <IconButton icon="content-copy" accessibilityLabel="Copy code" isFilled onPress={onCopy} />
      <IconButton
        icon="share-variant-outline"
        accessibilityLabel="Share code"
        isFilled
        onPress={onShare}
      />
      <IconButton
        icon="refresh"
        accessibilityLabel="Regenerate code"
        isFilled
        onPress={onRegenerate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.md,
  },
  text: { flex: 1 },
  code: { letterSpacing: 3 },
});
