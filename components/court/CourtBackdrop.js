import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { COURT_ASPECT_RATIO, COURT_LINES, COURT_VIEW_BOX } from '../../constants/court';
import { COLORS } from '../../constants/theme';

const WIDTH = 300;
const LINES_PATH = Object.values(COURT_LINES).join('');

/** Faint court lines behind the greeting. They fade out above the first card or notice. */
export function CourtBackdrop() {
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width={WIDTH} height={WIDTH / COURT_ASPECT_RATIO} viewBox={COURT_VIEW_BOX}>
        <Defs>
          <LinearGradient id="courtFade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.5} stopColor={COLORS.primary} stopOpacity={0.26} />
            <Stop offset={0.95} stopColor={COLORS.primary} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={LINES_PATH} fill="none" stroke="url(#courtFade)" strokeWidth={3} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The rim is above the screen's edge, so that it does not cross the status bar's icons.
  backdrop: { position: 'absolute', top: -22, right: -80, pointerEvents: 'none' },
});
