import { Text } from 'react-native';

import { COLORS, MAX_FONT_SCALE, TYPOGRAPHY } from '../../constants/theme';

/**
 * Text that shrinks to fit gets its font's own line height. A fixed lineHeight does not shrink, so
 * when rounding makes the frame shorter than it, no size fits and iOS draws the text at 4 pt.
 */
export function getLineStyle(lineHeight, { adjustsFontSizeToFit }) {
  return adjustsFontSizeToFit ? { includeFontPadding: false } : { lineHeight };
}

/** Text in one of the TYPOGRAPHY variants. */
export function AppText({ variant = 'body', color = COLORS.text, align, style, ...textProps }) {
  const { lineHeight, ...font } = TYPOGRAPHY[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[font, getLineStyle(lineHeight, textProps), { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
