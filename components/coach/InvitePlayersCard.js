import { StyleSheet } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconSquare } from '../common/IconSquare';

export function InvitePlayersCard({ onShare }) {
  return (
    <Card style={styles.card}>
      <IconSquare icon="account-multiple-plus-outline" color={COLORS.assigned} size={56} />
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        Share your code to add players
      </AppText>
      <AppText color={COLORS.textSecondary} align="center">
        They tap Join Team, enter the code and appear here at once.
      </AppText>
      <Button
        label="Invite players"
        icon="share-variant-outline"
        variant="light"
        size="pill"
        onPress={onShare}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: SPACING.xl },
  title: { maxWidth: 210 },
});
