import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COURT_ASPECT_RATIO, COURT_LINES, COURT_VIEW_BOX } from '../../constants/court';
import { COLORS } from '../../constants/theme';

const WIDTH = 400;
const LINES_PATH = Object.values(COURT_LINES).join('');

/** Faint court lines behind the greeting, running off the screen's right edge. */
export function CourtBackdrop() {
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width={WIDTH} height={WIDTH / COURT_ASPECT_RATIO} viewBox={COURT_VIEW_BOX}>
        <Path d={LINES_PATH} fill="none" stroke={COLORS.primary} strokeWidth={2.5} opacity={0.2} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: -150, pointerEvents: 'none' },
});
