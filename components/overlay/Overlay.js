import { createContext, useContext, useEffect, useId, useLayoutEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const OverlayContext = createContext(null);

// Paper's Modal blocks touches, but a screen reader can still move to the views behind it.
function Layer({ isCovered, children }) {
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

/** Draws each Overlay inside children above them. */
export function OverlayHost({ children }) {
  const [overlayIds, setOverlayIds] = useState([]);
  return (
    <OverlayContext value={{ topOverlayId: overlayIds.at(-1), setOverlayIds }}>
      <Portal.Host>
        <Layer isCovered={overlayIds.length > 0}>{children}</Layer>
      </Portal.Host>
    </OverlayContext>
  );
}

/** The base of dialogs and sheets. Screen readers announce title, and reach only the newest overlay. */
export function Overlay({ title, children }) {
  const overlayId = useId();
  const { topOverlayId, setOverlayIds } = useContext(OverlayContext);

  useLayoutEffect(() => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Portal>
      <Layer isCovered={overlayId !== topOverlayId}>{children}</Layer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
