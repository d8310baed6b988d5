import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { PressableScale } from '../common/PressableScale';

/** Picks one of options, each `{ value, label }`. */
export function SegmentedControl({ options, value, onChange, style }) {
  return (
    <View role="radiogroup" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? COLORS.text : COLORS.textSecondary}
              numberOfLines={1}
            >
              {option.label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.control, backgroundColor: COLORS.card },
  // The border insets the highlight while the touch target keeps its full height.
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.xs,
    borderWidth: 3,
    borderColor: COLORS.card,
    borderRadius: RADII.control,
  },
  selected: { backgroundColor: COLORS.controlSelected },
});
