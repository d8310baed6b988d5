import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { preventOrphan } from '../../utils/lineBreaks';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconSquare } from '../common/IconSquare';
import { FieldError } from '../form/FieldError';
import { Overlay } from './Overlay';

const MAX_HEIGHT_PER_WINDOW_HEIGHT = 0.85;

/** Asks before an action. It is open while mounted, and cannot be dismissed while isPending. */
export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isPending = false,
  errorMessage,
  onConfirm,
  onCancel,
}) {
  // In points: on iOS, Paper resolves a percentage against the dialog's own height and clips message.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_PER_WINDOW_HEIGHT;

  return (
    <Overlay title={title}>
      <Dialog
        visible
        dismissable={!isPending}
        // Paper calls onDismiss for VoiceOver's escape gesture even when dismissable is false.
        onDismiss={isPending ? undefined : onCancel}
        style={[styles.dialog, { maxHeight }]}
      >
        <ScrollView
          style={styles.scrollView}
          contentContainerStyle={styles.content}
          bounces={false}
        >
          {icon && (
            <IconSquare
              icon={icon}
              color={isDestructive ? COLORS.danger : COLORS.primary}
              size={48}
            />
          )}
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color={COLORS.textSecondary}>{preventOrphan(message)}</AppText>
        </ScrollView>
        <View style={styles.actions}>
          <FieldError message={errorMessage} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            size="medium"
            isLoading={isPending}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            size="medium"
            isDisabled={isPending}
            onPress={onCancel}
          />
        </View>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    borderWidth: 1,
    borderColor: COLORS.divider,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.card,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
  actions: { gap: SPACING.sm, padding: SPACING.xl },
});
