import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

function ActionTile({ label, icon, color, onPress }) {
  return (
    <Card aria-label={label} onPress={() => onPress()} style={styles.tile}>
      <Icon name={icon} color={color} />
      <AppText variant="captionStrong" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Card>
  );
}

export function QuickActions({ onOpenWorkouts, onJoinTeam, onCreateTeam }) {
  return (
    <View style={styles.row}>
      <ActionTile
        label="Workouts"
        icon="bullseye"
        color={COLORS.primary}
        onPress={onOpenWorkouts}
      />
      <ActionTile
        label="Join Team"
        icon="account-plus-outline"
        color={COLORS.assigned}
        onPress={onJoinTeam}
      />
      <ActionTile
        label="Create Team"
        icon="whistle-outline"
        color={COLORS.success}
        onPress={onCreateTeam}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 62,
    padding: SPACING.xs,
  },
});
