import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { formatDrillTargets } from '../../utils/workouts/workoutText';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { CourtThumbnail } from '../court/CourtThumbnail';
import { ActionSheet } from '../overlay/ActionSheet';
import { ConfirmDialog } from '../overlay/ConfirmDialog';

/** A drill in the builder, with its menu. Omit onMoveUp for the first drill and onMoveDown for the last. */
export function DrillRow({ drill, onEdit, onMoveUp, onMoveDown, onRemove }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const targets = formatDrillTargets(drill);

  const actions = [
    { icon: 'pencil-outline', label: 'Edit', onPress: onEdit },
    { icon: 'arrow-up', label: 'Move up', onPress: onMoveUp },
    { icon: 'arrow-down', label: 'Move down', onPress: onMoveDown },
    {
      icon: 'trash-can-outline',
      label: 'Remove drill',
      isDestructive: true,
      onPress: () => setIsConfirmingRemoval(true),
    },
  ].filter((action) => action.onPress);

  function confirmRemoval() {
    setIsConfirmingRemoval(false);
    onRemove();
  }

  return (
    <View style={styles.row}>
      <ListRow
        aria-label={`Edit ${drill.name}, ${targets}`}
        leading={<CourtThumbnail zoneIds={drill.zoneIds} />}
        title={drill.name}
        subtitle={targets}
        onPress={onEdit}
        style={styles.summary}
      />
      <IconButton
        icon="dots-vertical"
        accessibilityLabel={`Options for ${drill.name}`}
        onPress={() => setIsMenuOpen(true)}
        style={styles.menuButton}
      />
      {isMenuOpen && (
        <ActionSheet title={drill.name} actions={actions} onDismiss={() => setIsMenuOpen(false)} />
      )}
      {isConfirmingRemoval && (
        <ConfirmDialog
          icon="trash-can-outline"
          title="Remove drill?"
          message={`“${drill.name}” will be taken out of this workout.`}
          confirmLabel="Remove"
          isDestructive
          onConfirm={confirmRemoval}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  menuButton: { marginRight: -SPACING.md },
});
