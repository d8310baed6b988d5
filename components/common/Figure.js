import { StyleSheet, Text } from 'react-native';

import { COLORS, FIGURE_SIZES, FONTS } from '../../constants/theme';
import { calculateFieldGoalPercentage } from '../../functions/domain/totals.js';
import { NO_VALUE } from '../../utils/format';
import { getLineStyle } from './AppText';

const SUFFIX_SCALE = 0.66;
const LINE_HEIGHT_SCALE = 1.15;

/** A large number with an optional smaller suffix, such as "12" and "/22". size is a FIGURE_SIZES key. */
export function Figure({
  value,
  suffix,
  size = 'md',
  color = COLORS.text,
  suffixColor = COLORS.textSecondary,
  style,
  ...textProps
}) {
  const fontSize = FIGURE_SIZES[size];
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      style={[
        styles.figure,
        { color, fontSize },
        getLineStyle(Math.round(fontSize * LINE_HEIGHT_SCALE), textProps),
        style,
      ]}
      {...textProps}
    >
      {value}
      {suffix ? (
        <Text style={{ color: suffixColor, fontSize: fontSize * SUFFIX_SCALE }}>{suffix}</Text>
      ) : null}
    </Text>
  );
}

/** The FG% of totals, or a dash when attempts is 0. */
export function PercentageFigure({ totals, color = COLORS.text, ...figureProps }) {
  const percentage = calculateFieldGoalPercentage(totals);
  if (percentage === null) return <Figure value={NO_VALUE} color={color} {...figureProps} />;
  return (
    <Figure
      value={percentage.toFixed(1)}
      suffix="%"
      color={color}
      suffixColor={color}
      {...figureProps}
    />
  );
}

const styles = StyleSheet.create({
  figure: { fontFamily: FONTS.figure, flexShrink: 0 },
});
