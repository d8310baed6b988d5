import { StyleSheet, Text, View } from 'react-native';

import { COLORS, FONTS, getTintColor, RADII, SIZES } from '../../constants/theme';
import { getInitials } from '../../utils/format';

const AVATAR_COLORS = [
  COLORS.primary,
  COLORS.assigned,
  COLORS.success,
  COLORS.warning,
  COLORS.danger,
];

function getAvatarColor(name) {
  const codePointSum = Array.from(name).reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return AVATAR_COLORS[codePointSum % AVATAR_COLORS.length];
}

/** The initials of a player or team. A name has the same color on every screen. */
export function Avatar({ name, size = SIZES.iconSquare }) {
  const color = getAvatarColor(name);
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: getTintColor(color) }]}
    >
      <Text allowFontScaling={false} style={[styles.initials, { color, fontSize: size * 0.35 }]}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  initials: { fontFamily: FONTS.extrabold },
});
