import { StyleSheet, View } from 'react-native';

import { ICON_SIZES, SIZES, SPACING } from '../../constants/theme';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

const SIDE_WIDTH = 96;

/** Close and Finish, with children centered between them. */
export function LiveHeader({ canFinish, isFinishSuggested, onClose, onFinish, children }) {
  return (
    <View style={styles.bar}>
      <View style={styles.leading}>
        <IconButton
          icon="close"
          iconSize={ICON_SIZES.lg}
          accessibilityLabel="Close"
          onPress={onClose}
        />
      </View>
      {children}
      <View style={styles.trailing}>
        <Button
          label="Finish"
          size="pill"
          variant={isFinishSuggested ? 'primary' : 'light'}
          isDisabled={!canFinish}
          onPress={onFinish}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: SIZES.navigationBar,
    paddingBottom: SPACING.xs,
  },
  leading: { width: SIDE_WIDTH, flexShrink: 1, paddingLeft: SPACING.xs },
  trailing: { minWidth: SIDE_WIDTH, paddingLeft: SPACING.sm, paddingRight: SPACING.lg },
});
