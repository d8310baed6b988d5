/** The Spotup mark in a square view box: the lane, the three-point line and a spot beyond it. */
export const APP_MARK = {
  size: 100,
  cornerRadius: 24,
  linePath: 'M39 0V30H61V0M20 0V35A30 30 0 0 0 80 35V0',
  lineWidth: 6,
  spot: { cx: 71, cy: 77, r: 10 },
};
