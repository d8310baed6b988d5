import { ActivityIndicator } from 'react-native';

import { COLORS } from '../../constants/theme';
import { ActionRow } from '../common/ActionRow';
import { CardList } from '../common/CardList';

export function AccountActionList({ isExporting, onOpenPrivacy, onExport, onSignOut, onDelete }) {
  return (
    <CardList>
      <ActionRow
        icon="shield-lock-outline"
        color={COLORS.success}
        title="Privacy and your data"
        hasChevron
        onPress={onOpenPrivacy}
      />
      <ActionRow
        icon="tray-arrow-up"
        color={COLORS.assigned}
        title="Export sessions"
        subtitle="A CSV file for spreadsheets"
        aria-busy={isExporting}
        trailing={isExporting && <ActivityIndicator color={COLORS.textSecondary} />}
        onPress={onExport}
      />
      <ActionRow icon="logout" color={COLORS.textSecondary} title="Sign out" onPress={onSignOut} />
      <ActionRow
        icon="trash-can-outline"
        color={COLORS.danger}
        title="Delete account"
        titleColor={COLORS.danger}
        onPress={onDelete}
      />
    </CardList>
  );
}
