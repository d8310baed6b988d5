import { COURT_ASPECT_RATIO } from '../../constants/court';
import { SIZES, SPACING } from '../../constants/theme';

/** Every row has a fixed height, so no content or font scale can move the buttons. */
export const ROW_HEIGHTS = { strip: 72, compactStrip: 48, score: 62, toolbar: SIZES.touchTarget };
export const ROW_GAP = SPACING.sm;

const SET_FORM_HEIGHTS = { large: 200, medium: 166, small: 104 };

function getSetFormSize(controlsHeight) {
  if (controlsHeight >= SET_FORM_HEIGHTS.large) return 'large';
  return controlsHeight >= SET_FORM_HEIGHTS.medium ? 'medium' : 'small';
}

/** Returns the height that remains for the court and the controls below rows of rowHeights. */
function calculateFreeHeight(height, rowHeights) {
  const fixedRowHeights = [...rowHeights, ROW_HEIGHTS.toolbar];
  // A gap follows each fixed row, the court and the controls.
  const gapHeight = (fixedRowHeights.length + 2) * ROW_GAP;
  const fixedHeight = fixedRowHeights.reduce((sum, rowHeight) => sum + rowHeight);
  return height - SIZES.navigationBar - fixedHeight - gapHeight;
}

/**
 * Fits Live Session in a safe area of width by height. The set form shrinks first, then the score
 * and the drill strip (isCompact), and the court last.
 */
export function calculateLiveLayout({ width, height, hasWorkout }) {
  const { strip, compactStrip, score } = ROW_HEIGHTS;
  const maxCourtWidth = width - 2 * SPACING.lg;
  const requiredHeight = maxCourtWidth / COURT_ASPECT_RATIO + SET_FORM_HEIGHTS.small;

  const regularHeight = calculateFreeHeight(height, hasWorkout ? [strip, score] : [score]);
  const compactHeight = calculateFreeHeight(height, hasWorkout ? [compactStrip] : []);
  const isCompact = regularHeight < requiredHeight;
  const freeHeight = isCompact ? compactHeight : regularHeight;

  const fittingWidth = Math.floor((freeHeight - SET_FORM_HEIGHTS.small) * COURT_ASPECT_RATIO);
  const courtWidth = Math.min(maxCourtWidth, fittingWidth);
  const controlsHeight = Math.floor(freeHeight - courtWidth / COURT_ASPECT_RATIO);
  return { isCompact, courtWidth, controlsHeight, setFormSize: getSetFormSize(controlsHeight) };
}
