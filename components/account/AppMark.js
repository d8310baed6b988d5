import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { APP_MARK } from '../../constants/appMark';
import { COLORS } from '../../constants/theme';

export function AppMark({ size = 64 }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${APP_MARK.size} ${APP_MARK.size}`} aria-hidden>
      <Rect width="100%" height="100%" rx={APP_MARK.cornerRadius} fill={COLORS.primary} />
      <Path
        d={APP_MARK.linePath}
        fill="none"
        stroke={COLORS.background}
        strokeWidth={APP_MARK.lineWidth}
      />
      <Circle {...APP_MARK.spot} fill={COLORS.text} />
    </Svg>
  );
}
