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
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, MOTION, RADII, SPACING } from '../../constants/theme';
import { useReducedMotion } from '../../contexts/ReducedMotionContext';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { PressableScale } from '../common/PressableScale';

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
 * A sheet that is open while mounted. Its children render in a portal, without navigation context
 * and one render after their parent, so a text input's state must live inside the sheet.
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
    <Portal>
      <Modal visible onDismiss={onDismiss} style={styles.modal} contentContainerStyle={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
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
                  <AppText role="heading" variant="heading" numberOfLines={1} style={styles.fill}>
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
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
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
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
