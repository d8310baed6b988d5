import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { preventOrphan } from '../../utils/lineBreaks';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconSquare } from '../common/IconSquare';
import { CourtThumbnail } from '../court/CourtThumbnail';

/** A picture, an explanation and the next action. It fills the space that is left on the screen. */
export function EmptyState({ icon, color, title, message, actionLabel, onAction, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        <CourtThumbnail width={150} />
        <View style={styles.badge}>
          <IconSquare icon={icon} color={color} size={56} />
        </View>
      </View>
      <AppText role="heading" variant="heading" align="center">
        {preventOrphan(title)}
      </AppText>
      {message && (
        <AppText color={COLORS.textSecondary} align="center" style={styles.message}>
          {preventOrphan(message)}
        </AppText>
      )}
      <View style={styles.actions}>
        {actionLabel && <Button label={actionLabel} onPress={onAction} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, padding: SPACING.lg },
  picture: { alignItems: 'center', marginBottom: SPACING.xs },
  badge: {
    marginTop: -SPACING.xxl,
    padding: SPACING.xs,
    borderRadius: RADII.court,
    backgroundColor: COLORS.background,
  },
  message: { alignSelf: 'center', maxWidth: 296 },
  actions: { gap: SPACING.md, marginTop: SPACING.md },
});
