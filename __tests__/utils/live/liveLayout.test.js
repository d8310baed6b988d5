import { calculateLiveLayout } from '../../../utils/live/liveLayout';

// Each height is the screen's, less its safe-area insets.
const SMALL_PHONE = { width: 360, height: 600 };
const MEDIUM_PHONE = { width: 390, height: 763 };
const LARGE_PHONE = { width: 430, height: 839 };

test('gives the controls the height that the other rows leave', () => {
  // 763 - header 52 - strip 72 - score 62 - court 323.6 - toolbar 44 - 5 gaps of 8 = 169.4
  expect(calculateLiveLayout({ ...MEDIUM_PHONE, hasWorkout: true })).toEqual({
    isCompact: false,
    courtWidth: 358,
    controlsHeight: 169,
    setFormSize: 'medium',
  });
});

test('uses the large set form on a large phone', () => {
  expect(calculateLiveLayout({ ...LARGE_PHONE, hasWorkout: true }).setFormSize).toBe('large');
});

test('shrinks the set form before the score', () => {
  expect(calculateLiveLayout({ ...SMALL_PHONE, hasWorkout: false })).toMatchObject({
    isCompact: false,
    setFormSize: 'small',
  });
});

test('shrinks the score and the strip before the court', () => {
  expect(calculateLiveLayout({ ...SMALL_PHONE, hasWorkout: true })).toMatchObject({
    isCompact: true,
    courtWidth: 328,
  });
});

test('shrinks the court to keep the controls above a three-button navigation bar', () => {
  expect(calculateLiveLayout({ width: 360, height: 568, hasWorkout: true })).toMatchObject({
    courtWidth: 318,
    controlsHeight: 104,
  });
});
