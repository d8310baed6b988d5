import {
  COURT_HEIGHT,
  COURT_WIDTH,
  ZONE_BUTTON_TOUCH_SIZE,
  ZONE_SHAPES,
} from '../../constants/court';
import { ZONE_IDS } from '../../functions/domain/zones';
import { findZoneAtPoint, fitLabelText } from '../../utils/courtGeometry';
import { convertPathToPolygon, isPointInPolygon } from '../support/svgPath';

// The court is 328 points wide on a 360-point screen.
const SMALL_PHONE_SCALE = 328 / COURT_WIDTH;
// The height in view box units of the glyphs of a headline above a caption.
const LABEL_HEIGHT = 38;
// Path coordinates are rounded to one decimal.
const PATH_PRECISION = 0.1;

const POLYGONS = new Map(ZONE_IDS.map((id) => [id, convertPathToPolygon(ZONE_SHAPES[id].path)]));

function listDrawnZones(point) {
  return ZONE_IDS.filter((zoneId) => isPointInPolygon(point, POLYGONS.get(zoneId)));
}

function isOnBoundary(x, y) {
  const offsets = [-PATH_PRECISION, PATH_PRECISION];
  const zoneIds = offsets.flatMap((offsetX) =>
    offsets.map((offsetY) => findZoneAtPoint(x + offsetX, y + offsetY)),
  );
  return new Set(zoneIds).size > 1;
}

/** Returns the drawn zones under the corners, edge midpoints and center of a box on zoneId's label. */
function listZonesUnderBox(zoneId, width, height) {
  const { labelX, labelY } = ZONE_SHAPES[zoneId];
  const fractions = [-0.5, 0, 0.5];
  const points = fractions.flatMap((column) =>
    fractions.map((row) => [labelX + column * width, labelY + row * height]),
  );
  return [...new Set(points.flatMap(listDrawnZones))];
}

describe('findZoneAtPoint', () => {
  test('returns the one zone that is drawn at each point of a grid over the court', () => {
    const mismatches = [];
    // The offsets keep the grid off the straight boundaries, which lie on integers.
    for (let x = 0.5; x < COURT_WIDTH; x += 7) {
      for (let y = 0.5; y < COURT_HEIGHT; y += 7) {
        const drawnZoneIds = listDrawnZones([x, y]);
        const hitZoneId = findZoneAtPoint(x, y);
        if (drawnZoneIds.join() !== String(hitZoneId)) {
          mismatches.push({ x, y, drawnZoneIds, hitZoneId });
        }
      }
    }

    expect(mismatches.filter(({ x, y }) => !isOnBoundary(x, y))).toEqual([]);
  });

  test.each([
    ['left of the three-point line in the corner', 67, 60, 9],
    ['right of the three-point line in the corner', 69, 60, 3],
    ['above the free-throw line', 250, 169, 2],
    ['below the free-throw line', 250, 171, 8],
    ['in the top right corner of the court', 500, 0, 13],
    ['in the bottom left corner of the court', 0, 452, 14],
  ])('finds the zone %s', (description, x, y, expectedZoneId) => {
    expect(findZoneAtPoint(x, y)).toBe(expectedZoneId);
  });
});

describe.each(ZONE_IDS)('zone %i', (zoneId) => {
  test("contains its button's touch square on a small phone", () => {
    const side = ZONE_BUTTON_TOUCH_SIZE / SMALL_PHONE_SCALE;

    expect(listZonesUnderBox(zoneId, side, side)).toEqual([zoneId]);
  });

  test('contains a label of the full width', () => {
    expect(listZonesUnderBox(zoneId, ZONE_SHAPES[zoneId].labelWidth, LABEL_HEIGHT)).toEqual([
      zoneId,
    ]);
  });
});

describe('fitLabelText', () => {
  // At full size, each character is 10 units wide.
  const FONT = { fontSize: 20, characterWidth: 0.5 };

  test('keeps text that fits', () => {
    expect(fitLabelText('7/14', 60, FONT)).toEqual({ text: '7/14', fontSize: 20 });
  });

  test('shrinks text that is slightly too wide', () => {
    expect(fitLabelText('52/110', 54, FONT)).toEqual({ text: '52/110', fontSize: 18 });
  });

  test('breaks long totals after the slash', () => {
    expect(fitLabelText('1204/2850', 60, FONT)).toEqual({ text: '1204/\n2850', fontSize: 20 });
  });

  test('shrinks broken totals to fit their longest line', () => {
    expect(fitLabelText('12040/28500', 45, FONT)).toEqual({ text: '12040/\n28500', fontSize: 15 });
  });

  test('keeps the size of words that fit when wrapped', () => {
    expect(fitLabelText('low sample', 60, FONT)).toEqual({ text: 'low sample', fontSize: 20 });
  });
});
