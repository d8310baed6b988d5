import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Button } from '../common/Button';

export function DashboardActions({ onNewWorkout, onOpenFeed }) {
  return (
    <View style={styles.row}>
      <Button
        label="New Workout"
        icon="plus"
        size="medium"
        onPress={onNewWorkout}
        style={styles.button}
      />
      <Button
        label="Activity Feed"
        icon="pulse"
        variant="secondary"
        size="medium"
        onPress={onOpenFeed}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
