import Svg, { Circle, Path, Rect } from 'react-native-svg';

import mark from '../../constants/appMark.json';

/** The lane, the three-point line and a spot beyond it. `npm run icons` draws the same mark. */
export function AppMark({ size = 64 }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${mark.size} ${mark.size}`} aria-hidden>
      <Rect width={mark.size} height={mark.size} rx={mark.cornerRadius} fill={mark.colors.tile} />
      <Path d={mark.linePath} fill="none" stroke={mark.colors.line} strokeWidth={mark.lineWidth} />
      <Circle {...mark.spot} fill={mark.colors.spot} />
    </Svg>
  );
}
