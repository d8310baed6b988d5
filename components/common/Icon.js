import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

import { COLORS, ICON_SIZES } from '../../constants/theme';

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ name, size = ICON_SIZES.md, color = COLORS.text }) {
  return <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />;
}
