import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  COURT_ASPECT_RATIO,
  COURT_LINES,
  COURT_VIEW_BOX,
  ZONE_SHAPES,
} from '../../constants/court';
import { COLORS, COURT_COLORS, RADII } from '../../constants/theme';
import { ZONE_IDS } from '../../functions/domain/zones.js';

const LINE_STYLES = {
  floor: { lineColor: COURT_COLORS.line, rimColor: COLORS.primary, lineWidth: 2, arcWidth: 2 },
  heat: { lineColor: COLORS.background, rimColor: COLORS.background, lineWidth: 4, arcWidth: 7 },
};

const ZoneShape = memo(function ZoneShape({ zoneId, fill }) {
  return (
    <Path
      testID={`zone-shape-${zoneId}`}
      d={ZONE_SHAPES[zoneId].path}
      fill={fill}
      stroke={COLORS.background}
      strokeWidth={3}
    />
  );
});

const CourtLines = memo(function CourtLines({ variant }) {
  const { lineColor, rimColor, lineWidth, arcWidth } = LINE_STYLES[variant];
  const { threePointLine, lane, freeThrowArc, backboard, rim } = COURT_LINES;
  return (
    <>
      <Path d={threePointLine} fill="none" stroke={lineColor} strokeWidth={arcWidth} />
      <Path
        d={lane + freeThrowArc + backboard}
        fill="none"
        stroke={lineColor}
        strokeWidth={lineWidth}
      />
      <Path d={rim} fill="none" stroke={rimColor} strokeWidth={3} />
    </>
  );
});

/** Draws the court, with the color getFill(zoneId) in each zone. variant is 'heat' or 'floor'. */
export function CourtDrawing({ width, getFill, variant = 'heat', borderRadius = RADII.court }) {
  return (
    <View aria-hidden style={[styles.frame, { width, borderRadius }]}>
      <Svg width={width} height={width / COURT_ASPECT_RATIO} viewBox={COURT_VIEW_BOX}>
        {ZONE_IDS.map((zoneId) => (
          <ZoneShape key={zoneId} zoneId={zoneId} fill={getFill(zoneId)} />
        ))}
        <CourtLines variant={variant} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
