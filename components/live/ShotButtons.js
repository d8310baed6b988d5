import { StyleSheet, View } from 'react-native';

import {
  applyOpacity,
  COLORS,
  getTintColor,
  ICON_SIZES,
  RADII,
  SPACING,
} from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';

function ShotButton({ label, icon, color, caption, style, onPress }) {
  return (
    <PressableScale aria-label={label} onPress={onPress} style={[styles.button, style]}>
      <Icon name={icon} size={ICON_SIZES.xl} color={color} />
      <AppText variant="heading" color={color}>
        {label}
      </AppText>
      {caption && (
        <AppText variant="microStrong" color={color} numberOfLines={1} style={styles.caption}>
          {caption}
        </AppText>
      )}
    </PressableScale>
  );
}

/** Miss and Make, which fill their parent. onShot receives whether the shot was a make. */
export function ShotButtons({ streakLabel, onShot }) {
  return (
    <View style={styles.row}>
      <ShotButton
        label="Miss"
        icon="close"
        color={COLORS.danger}
        style={styles.miss}
        onPress={() => onShot(false)}
      />
      <ShotButton
        label="Make"
        icon="check"
        color={COLORS.textOnAccent}
        caption={streakLabel}
        style={styles.make}
        onPress={() => onShot(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.court,
  },
  miss: {
    borderWidth: 1,
    borderColor: applyOpacity(COLORS.danger, 0.4),
    backgroundColor: getTintColor(COLORS.danger),
  },
  make: { backgroundColor: COLORS.success },
  caption: { position: 'absolute', bottom: SPACING.sm },
});
