import { DarkTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme } from 'react-native-paper';

import { COLORS, FONTS } from './theme';

export const PAPER_THEME = {
  ...MD3DarkTheme,
  fonts: configureFonts({
    config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: COLORS.primary,
    onPrimary: COLORS.textOnAccent,
    background: COLORS.background,
    surface: COLORS.card,
    surfaceVariant: COLORS.card,
    onSurface: COLORS.text,
    onSurfaceVariant: COLORS.textSecondary,
    outline: COLORS.outline,
    error: COLORS.danger,
    backdrop: COLORS.backdrop,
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
