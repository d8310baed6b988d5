import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { COLORS } from '../../constants/theme';
import { Button } from '../common/Button';
import { EmptyState } from '../feedback/EmptyState';
import { Screen } from '../layout/Screen';

const TITLE = 'Team already created';

/** Replaces Create Team's form when an earlier request created the team, under storedName. */
export function EarlierNameResult({ header, storedName, submittedName, onOpen }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(TITLE);
  }, []);

  return (
    <Screen header={header} footer={<Button label="Open team" onPress={onOpen} />}>
      <EmptyState
        icon="account-group-outline"
        color={COLORS.warning}
        title={TITLE}
        message={`An earlier try went through as “${storedName}”, and a team can't be renamed. To use “${submittedName}”, delete this team and create another.`}
      />
    </Screen>
  );
}
