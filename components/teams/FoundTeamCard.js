import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';

import { applyOpacity, COLORS } from '../../constants/theme';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

/** The team that a join code belongs to. It closes the keyboard, which could otherwise cover it. */
export function FoundTeamCard({ teamName, isRefused }) {
  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(`Found ${teamName}`);
  }, [teamName]);

  return (
    <Card accessible style={[styles.card, !isRefused && styles.joinable]}>
      <ListRow
        leading={<Avatar name={teamName} />}
        title={teamName}
        subtitle={!isRefused && 'Is this your team?'}
        trailing={!isRefused && <Icon name="check-circle" color={COLORS.success} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2, borderWidth: 1, borderColor: COLORS.divider },
  joinable: { borderColor: applyOpacity(COLORS.success, 0.35) },
});
