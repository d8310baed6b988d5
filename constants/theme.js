export const COLORS = {
  background: '#0A0A0A',
  sheet: '#121212',
  card: '#1A1A1A',
  control: '#262626',
  controlSelected: '#3A3A3A',
  divider: '#2A2A2A',
  outline: '#6B6B6B',
  headerGradient: '#3A1A0C',
  backdrop: '#000000B8',
  transparent: '#0A0A0A00',

  text: '#FFFFFF',
  textSecondary: '#A0A0A0',
  textInactive: '#8C8C8C',
  // White on primary or success fails WCAG AA.
  textOnAccent: '#0A0A0A',

  primary: '#FF6B35',
  assigned: '#5EADFF',
  success: '#34D399',
  danger: '#F87171',
  warning: '#FBBF24',
};

export const COURT_COLORS = {
  floorByRegion: { paint: '#2B2B2B', ft: '#2B2B2B', mid: '#232323', three: '#1B1B1B' },
  line: '#7A7A7A',
  targetZone: '#4D2616',
  emptyZone: '#2E2E2E',
};

/** Gold, silver and bronze, for ranks 1 to 3. */
export const MEDAL_COLORS = [COLORS.warning, '#D4D4D8', '#E09A62'];

/** Heat map colors from the lowest band to the highest, each with a readable label color. */
export const HEAT_COLORS = [
  { fill: '#1F4E8C', text: COLORS.text },
  { fill: '#7FB2E5', text: COLORS.textOnAccent },
  { fill: '#F6DFAE', text: COLORS.textOnAccent },
  { fill: '#FFAA5C', text: COLORS.textOnAccent },
  { fill: '#FF6B35', text: COLORS.textOnAccent },
];

/** Returns hexColor (#RRGGBB) with an alpha channel for opacity between 0 and 1. */
export function applyOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${hexColor}${alpha.padStart(2, '0')}`;
}

/** Returns the translucent background of a pill, icon square or banner drawn in accentColor. */
export function getTintColor(accentColor) {
  return applyOpacity(accentColor, 0.14);
}

// Each weight is its own family: Android falls back to the system font if fontWeight is set.
export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  extrabold: 'Inter_800ExtraBold',
  figure: 'BarlowCondensed_700Bold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.extrabold, fontSize: 44, lineHeight: 52, letterSpacing: -1.5 },
  title: { fontFamily: FONTS.extrabold, fontSize: 34, lineHeight: 41, letterSpacing: -1.1 },
  longTitle: { fontFamily: FONTS.extrabold, fontSize: 26, lineHeight: 32, letterSpacing: -0.7 },
  heading: { fontFamily: FONTS.extrabold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23, letterSpacing: -0.1 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  microStrong: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
  micro: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 14 },
};

/** Font sizes for numbers set in FONTS.figure. */
export const FIGURE_SIZES = { sm: 19, md: 26, lg: 34, xl: 44, xxl: 54, hero: 84 };

export const MAX_FONT_SCALE = 1.3;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { thumbnail: 6, control: 12, card: 14, court: 18, sheet: 24, pill: 999 };

export const SIZES = { touchTarget: 44, button: 54, navigationBar: 52, iconSquare: 40 };

export const ICON_SIZES = { xs: 14, sm: 18, md: 22, lg: 28, xl: 40 };

export const SHADOWS = { primaryGlow: `0 4px 18px ${applyOpacity(COLORS.primary, 0.28)}` };

export const MOTION = {
  pressScale: 0.97,
  pressDurationMs: 90,
  easeDurationMs: 300,
  pulseDurationMs: 1500,
};
