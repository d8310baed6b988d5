/**
 * Court geometry in view box units, basket at the top. The court is a schematic, widened so that
 * every zone holds a 44 pt circle on a 360 pt screen.
 */
export const COURT_WIDTH = 500;
export const COURT_HEIGHT = 452;
export const COURT_ASPECT_RATIO = COURT_WIDTH / COURT_HEIGHT;
export const COURT_VIEW_BOX = `0 0 ${COURT_WIDTH} ${COURT_HEIGHT}`;

/** The measurements that ZONE_SHAPES and COURT_LINES are drawn from. Hit testing uses them. */
export const COURT_BOUNDARIES = {
  centerX: 250,
  basketY: 50,
  restrictedRadius: 46,
  laneHalfWidth: 82,
  freeThrowLineY: 170,
  freeThrowRadius: 70,
  cornerEndY: 128,
  threePointRadius: 182,
  centerHalfAngleDegrees: 20.5,
  deepRadius: 332,
};

/** Each zone's outline, and the center and available width of its label, by zone id. */
export const ZONE_SHAPES = {
  1: { path: 'M204 0V50A46 46 0 0 0 296 50V0Z', labelX: 250, labelY: 56, labelWidth: 76 },
  2: {
    path: 'M168 0H204V50A46 46 0 0 0 296 50V0H332V170H168Z',
    labelX: 250,
    labelY: 133,
    labelWidth: 140,
  },
  3: { path: 'M68 0H168V128H68Z', labelX: 118, labelY: 64, labelWidth: 92 },
  4: {
    path: 'M68 128H168V170H180A70 70 0 0 0 191 207.7L161.4 287A182 182 0 0 1 68 128Z',
    labelX: 137,
    labelY: 198,
    labelWidth: 80,
  },
  5: {
    path: 'M191 207.7A70 70 0 0 0 309 207.7L338.6 287A182 182 0 0 1 161.4 287Z',
    labelX: 250,
    labelY: 274,
    labelWidth: 120,
  },
  6: {
    path: 'M432 128H332V170H320A70 70 0 0 1 309 207.7L338.6 287A182 182 0 0 0 432 128Z',
    labelX: 363,
    labelY: 198,
    labelWidth: 80,
  },
  7: { path: 'M432 0H332V128H432Z', labelX: 382, labelY: 64, labelWidth: 92 },
  8: { path: 'M180 170A70 70 0 0 0 320 170Z', labelX: 250, labelY: 198, labelWidth: 92 },
  9: { path: 'M0 0H68V128H0Z', labelX: 33, labelY: 64, labelWidth: 60 },
  10: {
    path: 'M0 128H68A182 182 0 0 0 161.4 287L133.7 361A332 332 0 0 1 0 268.5Z',
    labelX: 70,
    labelY: 272,
    labelWidth: 90,
  },
  11: {
    path: 'M161.4 287A182 182 0 0 0 338.6 287L366.3 361A332 332 0 0 1 133.7 361Z',
    labelX: 250,
    labelY: 346,
    labelWidth: 140,
  },
  12: {
    path: 'M500 128H432A182 182 0 0 1 338.6 287L366.3 361A332 332 0 0 0 500 268.5Z',
    labelX: 430,
    labelY: 272,
    labelWidth: 90,
  },
  13: { path: 'M500 0H432V128H500Z', labelX: 467, labelY: 64, labelWidth: 60 },
  14: {
    path: 'M0 268.5A332 332 0 0 0 500 268.5V452H0Z',
    labelX: 250,
    labelY: 417,
    labelWidth: 160,
  },
};

export const COURT_LINES = {
  threePointLine: 'M68 0V128A182 182 0 0 0 432 128V0',
  lane: 'M168 0V170H332V0',
  freeThrowArc: 'M180 170A70 70 0 0 0 320 170',
  backboard: 'M232 8H268',
  rim: 'M243 17a7 7 0 1 0 14 0a7 7 0 1 0 -14 0',
};

/**
 * The side, in points, of the square in which a zone's button takes touches. It lies inside every
 * zone, so a touch near a boundary falls through to the court and is hit-tested by geometry.
 */
export const ZONE_BUTTON_TOUCH_SIZE = 24;
