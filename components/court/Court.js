import { useCallback, useLayoutEffect, useRef } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { COURT_WIDTH } from '../../constants/court';
import { SPACING } from '../../constants/theme';
import { ZONE_IDS } from '../../functions/domain/zones.js';
import { findZoneAtPoint } from '../../utils/courtGeometry';
import { CourtDrawing } from './CourtDrawing';
import { ZoneLabel } from './ZoneLabel';

/**
 * The labeled court for logging, heat maps and picking zones. width defaults to the screen's
 * content width. With onZonePress, touches are hit-tested by geometry and each label is a button.
 *
 * getZoneAppearance(zoneId) returns only primitive values, so that unchanged zones do not render
 * again: `{ fill, textColor, headline, suffix?, caption?, icon?, iconColor?, isSmall?,
 * isSelected?, description }`. A screen reader reads description after the zone's name.
 */
export function Court({ getZoneAppearance, onZonePress, variant, width }) {
  const contentWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const courtWidth = width ?? contentWidth;
  const scale = courtWidth / COURT_WIDTH;
  const appearances = Object.fromEntries(
    ZONE_IDS.map((zoneId) => [zoneId, getZoneAppearance(zoneId)]),
  );

  const onZonePressRef = useRef(onZonePress);
  useLayoutEffect(() => {
    onZonePressRef.current = onZonePress;
  });
  const pressZone = useCallback((zoneId) => onZonePressRef.current(zoneId), []);

  // The zone is the one where the touch began: a finger rolls as it lifts.
  const touchedZoneIdRef = useRef(null);
  function recordTouchedZone({ nativeEvent: { locationX, locationY } }) {
    touchedZoneIdRef.current = findZoneAtPoint(locationX / scale, locationY / scale);
  }

  return (
    <View style={{ width: courtWidth, alignSelf: 'center' }}>
      <Pressable
        testID="court-surface"
        accessible={false}
        focusable={false}
        disabled={!onZonePress}
        onPressIn={recordTouchedZone}
        onPress={() => pressZone(touchedZoneIdRef.current)}
      >
        <CourtDrawing
          width={courtWidth}
          variant={variant}
          getFill={(zoneId) => appearances[zoneId].fill}
        />
      </Pressable>
      {ZONE_IDS.map((zoneId) => (
        <ZoneLabel
          key={zoneId}
          zoneId={zoneId}
          scale={scale}
          onPress={onZonePress && pressZone}
          {...appearances[zoneId]}
        />
      ))}
    </View>
  );
}
