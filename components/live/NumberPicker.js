import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { Figure } from '../common/Figure';
import { PressableScale } from '../common/PressableScale';

const OPTION_GAP = 6;
const OPTION_STRIDE = SIZES.touchTarget + OPTION_GAP;

/** A scrolling row of numbers. It opens on value, or on its middle option without one. */
export function NumberPicker({ options, value, getOptionLabel, leadingInset, onPick }) {
  const scrollViewRef = useRef(null);
  const scrollOffsetRef = useRef(null);
  const [width, setWidth] = useState(0);
  const selectedIndex = options.indexOf(value);
  const middleIndex = (options.length - 1) / 2;

  useEffect(() => {
    if (width === 0) return;
    const index = selectedIndex === -1 ? middleIndex : selectedIndex;
    const centeredOffset = leadingInset + index * OPTION_STRIDE + (SIZES.touchTarget - width) / 2;

    // Once open, the row moves only to reveal a hidden value, never under a finger that picks.
    const isOpen = scrollOffsetRef.current !== null;
    const isVisible =
      Math.abs(centeredOffset - scrollOffsetRef.current) < (width + SIZES.touchTarget) / 2;
    if (isOpen && (selectedIndex === -1 || isVisible)) return;

    // Rounding starts the row on a whole option.
    scrollOffsetRef.current = Math.max(
      0,
      Math.round(centeredOffset / OPTION_STRIDE) * OPTION_STRIDE,
    );
    scrollViewRef.current.scrollTo({ x: scrollOffsetRef.current, animated: false });
  }, [leadingInset, middleIndex, selectedIndex, width]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onScroll={(event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.x;
      }}
      contentContainerStyle={[styles.content, { paddingLeft: leadingInset }]}
    >
      {options.map((option) => (
        <PressableScale
          key={option}
          aria-label={getOptionLabel(option)}
          aria-selected={option === value}
          onPress={() => onPick(option)}
          style={[styles.option, option === value && styles.selected]}
        >
          <Figure value={option} color={option === value ? COLORS.textOnAccent : COLORS.text} />
        </PressableScale>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: OPTION_GAP, paddingRight: SPACING.lg },
  option: {
    width: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: COLORS.control,
  },
  selected: { backgroundColor: COLORS.text },
});
