import { useEffect, useState } from 'react';
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, MOTION, RADII, SPACING } from '../../constants/theme';
import { useReducedMotion } from '../../contexts/ReducedMotionContext';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { PressableScale } from '../common/PressableScale';
import { Overlay } from './Overlay';

const ENTRY_OFFSET = 240;
const DISMISS_DRAG_DISTANCE = 80;

function animateToOpenPosition(translateY) {
  Animated.timing(translateY, {
    toValue: 0,
    duration: MOTION.easeDurationMs,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}

/**
 * A sheet that is open while mounted. Its children render in a portal, without the store or the
 * navigation context and one render after their parent, so a text input's state must live inside it.
 */
export function BottomSheet({ title, footer, onDismiss, children }) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET));

  useEffect(() => {
    Keyboard.dismiss();
    animateToOpenPosition(translateY);
  }, [translateY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => translateY.setValue(Math.max(0, event.translationY)))
    .onEnd((event) => {
      animateToOpenPosition(translateY);
      if (event.translationY > DISMISS_DRAG_DISTANCE) onDismiss();
    });

  return (
    <Overlay title={title}>
      <Modal
        visible
        onDismiss={onDismiss}
        style={styles.modal}
        contentContainerStyle={styles.surface}
      >
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the bottom inset, so the sheet's padding for it can go beneath.
          keyboardVerticalOffset={-insets.bottom}
          style={styles.fill}
        >
          <PressableScale
            aria-hidden
            focusable={false}
            onPress={() => onDismiss()}
            style={[styles.fill, { minHeight: insets.top + SPACING.sm }]}
          />
          <Animated.View
            style={[
              styles.sheet,
              { paddingBottom: insets.bottom + SPACING.md, transform: [{ translateY }] },
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.header}>
                  <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                    {title}
                  </AppText>
                  <IconButton icon="close" accessibilityLabel="Close sheet" onPress={onDismiss} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
              bounces={false}
            >
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  // On iOS, Paper's surface is two nested views. With flex in place of height, the inner one collapses.
  surface: { height: '100%' },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: SPACING.xs,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.outline,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
