import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLORS, COURT_COLORS, HEAT_COLORS } from '../../constants/theme';
import { CourtDrawing } from '../court/CourtDrawing';

const ZONE_IDS_BY_HEAT_BAND = [[12], [10, 13], [3, 5, 7, 9, 11], [2, 4, 6], [1, 8]];
// Both are fractions of the window's width. The tilt narrows the baseline, so the court is wider.
const COURT_WIDTH_SCALE = 1.12;
const MAX_HEIGHT_SCALE = 0.9;

const FADE_COLORS = [COLORS.background, COLORS.transparent, COLORS.transparent, COLORS.background];
const FADE_LOCATIONS = [0.05, 0.28, 0.45, 0.96];

function getFill(zoneId) {
  const bandIndex = ZONE_IDS_BY_HEAT_BAND.findIndex((zoneIds) => zoneIds.includes(zoneId));
  return bandIndex === -1 ? COURT_COLORS.emptyZone : HEAT_COLORS[bandIndex].fill;
}

/** A tilted heat map that fades into the background. It is cropped to the available height. */
export function CourtArtwork() {
  const { width } = useWindowDimensions();
  return (
    <View aria-hidden style={[styles.frame, { maxHeight: width * MAX_HEIGHT_SCALE }]}>
      {/* Without its own parent view, iOS draws the court's near half in front of the gradient. */}
      <View collapsable={false} style={styles.courtLayer}>
        <View style={styles.court}>
          <CourtDrawing width={width * COURT_WIDTH_SCALE} getFill={getFill} borderRadius={0} />
        </View>
      </View>
      <LinearGradient
        colors={FADE_COLORS}
        locations={FADE_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  courtLayer: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  court: { transform: [{ perspective: 900 }, { rotateX: '24deg' }] },
});
