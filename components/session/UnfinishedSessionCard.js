import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconSquare } from '../common/IconSquare';
import { ListRow } from '../common/ListRow';

/** Offers to keep or delete a session that is open but not live on this device. */
export function UnfinishedSessionCard({ onKeep, onDelete }) {
  return (
    <Card accentColor={COLORS.assigned}>
      <ListRow
        leading={<IconSquare icon="progress-clock" color={COLORS.assigned} />}
        title="Unfinished session"
        subtitle="It was left open on another phone or before a reinstall. Keep it to count it in your stats."
        style={styles.explanation}
      />
      <View style={styles.actions}>
        <Button
          label="Delete session"
          variant="danger"
          size="medium"
          onPress={onDelete}
          style={styles.action}
        />
        <Button label="Keep session" size="medium" onPress={onKeep} style={styles.action} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  explanation: { alignItems: 'flex-start', paddingVertical: 0 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
