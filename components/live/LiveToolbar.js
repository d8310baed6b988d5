import { StyleSheet, View } from 'react-native';

import { COLORS, ICON_SIZES, RADII, SPACING } from '../../constants/theme';
import { ROW_HEIGHTS } from '../../utils/live/liveLayout';
import { describeEntry, formatEntry } from '../../utils/live/liveText';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { SegmentedControl } from '../form/SegmentedControl';

const MODE_OPTIONS = [
  { value: 'single', label: 'Single' },
  { value: 'set', label: 'Set' },
];

function UndoButton({ lastEntry, onPress }) {
  const color = lastEntry ? COLORS.text : COLORS.outline;
  return (
    <PressableScale
      aria-label={lastEntry ? `Undo ${describeEntry(lastEntry)}` : 'Undo'}
      disabled={!lastEntry}
      onPress={() => onPress()}
      style={styles.undo}
    >
      <Icon name="undo" size={ICON_SIZES.sm} color={color} />
      <AppText variant="captionStrong" color={color}>
        Undo
      </AppText>
      {lastEntry && (
        <AppText variant="captionStrong" color={COLORS.textSecondary}>
          {formatEntry(lastEntry)}
        </AppText>
      )}
    </PressableScale>
  );
}

/** The mode switch, and Undo with the entry that it would remove. */
export function LiveToolbar({ mode, lastEntry, onModeChange, onUndo }) {
  return (
    <View style={styles.row}>
      <SegmentedControl
        options={MODE_OPTIONS}
        value={mode}
        onChange={onModeChange}
        style={styles.modes}
      />
      <UndoButton lastEntry={lastEntry} onPress={onUndo} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, height: ROW_HEIGHTS.toolbar },
  modes: { flex: 1 },
  undo: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.control,
    backgroundColor: COLORS.control,
  },
});
