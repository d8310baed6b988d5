import { Text } from 'react-native';

import { COLORS, MAX_FONT_SCALE, TYPOGRAPHY } from '../../constants/theme';

/** Text in one of the TYPOGRAPHY variants. */
export function AppText({ variant = 'body', color = COLORS.text, align, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
