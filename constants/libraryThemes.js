import { DarkTheme } from '@react-navigation/native';
import { configureFonts } from 'react-native-paper';

import { COLORS, FONTS } from './theme';

// Not derived from MD3DarkTheme, because importing that bundles every Paper component. colors has
// the roles that the Paper components in use read, so a new component may need more.
export const PAPER_THEME = {
  dark: true,
  fonts: configureFonts({
    config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    primary: COLORS.primary,
    onPrimary: COLORS.textOnAccent,
    secondary: COLORS.textSecondary,
    background: COLORS.background,
    surface: COLORS.card,
    surfaceVariant: COLORS.card,
    onSurface: COLORS.text,
    onSurfaceVariant: COLORS.textSecondary,
    surfaceDisabled: COLORS.control,
    onSurfaceDisabled: COLORS.textInactive,
    outline: COLORS.outline,
    error: COLORS.danger,
    backdrop: COLORS.backdrop,
    elevation: {
      level0: COLORS.transparent,
      level1: COLORS.card,
      level2: COLORS.card,
      level3: COLORS.card,
      level4: COLORS.control,
      level5: COLORS.control,
    },
  },
};

export const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    primary: COLORS.primary,
    background: COLORS.background,
    card: COLORS.background,
    text: COLORS.text,
    border: COLORS.divider,
    notification: COLORS.primary,
  },
};
