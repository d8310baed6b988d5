import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Blocks touches on its parent for DOUBLE_TAP_INTERVAL_MS after it mounts. The second tap on a button
 * that has just disappeared then cannot reach the control that was under it.
 */
export function DoubleTapGuard() {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isBlocking) return null;
  return <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />;
}
