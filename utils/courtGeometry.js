import { COURT_BOUNDARIES } from '../constants/court';

const MIN_LABEL_FONT_SCALE = 0.8;

/** Returns the id of the zone that contains the view box point (x, y). */
export function findZoneAtPoint(x, y) {
  const court = COURT_BOUNDARIES;
  const isLeft = x < court.centerX;
  const offsetX = Math.abs(x - court.centerX);
  // These boundaries run straight from the baseline to centerY, then curve around that center.
  const getArcDistance = (centerY) => Math.hypot(offsetX, Math.max(0, y - centerY));

  if (getArcDistance(court.basketY) <= court.restrictedRadius) return 1;
  if (offsetX <= court.laneHalfWidth && y <= court.freeThrowLineY) return 2;
  if (getArcDistance(court.freeThrowLineY) <= court.freeThrowRadius) return 8;
  if (getArcDistance(court.basketY) > court.deepRadius) return 14;

  const isThree = getArcDistance(court.cornerEndY) > court.threePointRadius;
  const [leftCorner, leftWing, center, rightWing, rightCorner] = isThree
    ? [9, 10, 11, 12, 13]
    : [3, 4, 5, 6, 7];
  const angleDegrees = (Math.atan2(offsetX, y - court.basketY) * 180) / Math.PI;

  if (y <= court.cornerEndY) return isLeft ? leftCorner : rightCorner;
  if (angleDegrees <= court.centerHalfAngleDegrees) return center;
  return isLeft ? leftWing : rightWing;
}

/**
 * Returns `{ text, fontSize }` that fits in maxWidth. Text shrinks a little, and past that it
 * breaks after its slash or wraps at its spaces.
 */
export function fitLabelText(text, maxWidth, { fontSize, characterWidth }) {
  const getFittingSize = (line) => Math.min(fontSize, maxWidth / (line.length * characterWidth));
  if (getFittingSize(text) >= fontSize * MIN_LABEL_FONT_SCALE) {
    return { text, fontSize: getFittingSize(text) };
  }

  const wrappedText = text.replace('/', '/\n');
  return { text: wrappedText, fontSize: Math.min(...wrappedText.split(/\s/).map(getFittingSize)) };
}
