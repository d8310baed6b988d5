import { memo } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { ZONE_BUTTON_TOUCH_SIZE, ZONE_SHAPES } from '../../constants/court';
import { FONTS, RADII, SIZES } from '../../constants/theme';
import { getZone } from '../../functions/domain/zones.js';
import { fitLabelText } from '../../utils/courtGeometry';
import { Icon } from '../common/Icon';

// Font sizes are in view box units, and character widths are averages in em.
const HEADLINE_FONT = { fontSize: 25, characterWidth: 0.44 };
const SMALL_HEADLINE_FONT = { ...HEADLINE_FONT, fontSize: 20 };
const CAPTION_FONT = { fontSize: 15.5, characterWidth: 0.58 };
const ICON_SIZE = 22;

const BUTTON_HIT_SLOP = (ZONE_BUTTON_TOUCH_SIZE - SIZES.touchTarget) / 2;

function LabelText({ fittedText, scale, style, suffix }) {
  const fontSize = fittedText.fontSize * scale;
  return (
    <Text allowFontScaling={false} style={[style, { fontSize, lineHeight: fontSize * 1.15 }]}>
      {fittedText.text}
      {suffix && <Text style={{ fontSize: fontSize * 0.66 }}>{suffix}</Text>}
    </Text>
  );
}

/** A zone's text and its accessibility element, centered on the zone's label point. */
export const ZoneLabel = memo(function ZoneLabel({
  zoneId,
  scale,
  textColor,
  headline,
  suffix,
  caption,
  icon,
  iconColor = textColor,
  isSmall,
  isSelected,
  description,
  onPress,
}) {
  const { labelX, labelY, labelWidth } = ZONE_SHAPES[zoneId];
  const headlineFont = isSmall ? SMALL_HEADLINE_FONT : HEADLINE_FONT;
  const suffixWidth = suffix ? headlineFont.fontSize * headlineFont.characterWidth : 0;
  const position = {
    left: labelX * scale - SIZES.touchTarget / 2,
    top: labelY * scale - SIZES.touchTarget / 2,
  };
  const Container = onPress ? Pressable : View;
  const buttonProps = onPress && {
    role: 'button',
    'aria-selected': isSelected,
    hitSlop: BUTTON_HIT_SLOP,
    onPress: () => onPress(zoneId),
  };

  return (
    <Container
      accessible
      aria-label={`${getZone(zoneId).name}, ${description}`}
      style={[styles.target, position]}
      {...buttonProps}
    >
      <View style={[styles.label, { width: labelWidth * scale }]}>
        {icon && <Icon name={icon} size={ICON_SIZE * scale} color={iconColor} />}
        <LabelText
          fittedText={fitLabelText(headline, labelWidth - suffixWidth, headlineFont)}
          suffix={suffix}
          scale={scale}
          style={[styles.headline, { color: textColor }]}
        />
        {caption && (
          <LabelText
            fittedText={fitLabelText(caption, labelWidth, CAPTION_FONT)}
            scale={scale}
            style={[styles.caption, { color: textColor }]}
          />
        )}
      </View>
    </Container>
  );
});

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  // Without absolute positioning, a phone limits the text to the target's height and drops a line.
  label: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  headline: { fontFamily: FONTS.figure, textAlign: 'center' },
  caption: { fontFamily: FONTS.regular, textAlign: 'center' },
});
