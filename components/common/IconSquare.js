import { StyleSheet, View } from 'react-native';

import { COLORS, getTintColor, SIZES } from '../../constants/theme';
import { Icon } from './Icon';

export function IconSquare({ icon, color = COLORS.primary, size = SIZES.iconSquare }) {
  return (
    <View
      style={[
        styles.square,
        { width: size, height: size, borderRadius: size / 4, backgroundColor: getTintColor(color) },
      ]}
    >
      <Icon name={icon} size={size * 0.55} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
