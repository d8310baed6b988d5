import { COLORS, ICON_SIZES } from '../../constants/theme';
import { toggleItem } from '../../utils/workoutBuilder/lists';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { EmptyState } from '../feedback/EmptyState';
import { RemoteFallback } from '../feedback/RemoteStatus';
import { Skeleton } from '../feedback/Skeleton';
import { BottomSheet } from '../overlay/BottomSheet';

function PlayerCheckbox({ displayName, isChecked, onPress }) {
  return (
    <ListRow
      role="checkbox"
      aria-label={displayName}
      aria-checked={isChecked}
      leading={<Avatar name={displayName} />}
      title={displayName}
      trailing={
        <Icon
          name={isChecked ? 'check-circle' : 'circle-outline'}
          size={ICON_SIZES.lg}
          color={isChecked ? COLORS.primary : COLORS.outline}
        />
      }
      onPress={onPress}
    />
  );
}

function PlayerList({ roster: { players, status, retry }, selectedIds, onChange }) {
  if (!players) {
    return (
      <RemoteFallback
        status={status}
        subject="your players"
        skeleton={<Skeleton rowCount={4} />}
        onRetry={retry}
      />
    );
  }
  if (players.length === 0) {
    return (
      <EmptyState
        icon="account-plus-outline"
        color={COLORS.assigned}
        title="No players yet"
        message="Assign it to all players, and it will be waiting for them when they join."
      />
    );
  }
  return (
    <CardList>
      {players.map(({ userId, displayName }) => (
        <PlayerCheckbox
          key={userId}
          displayName={displayName}
          isChecked={selectedIds.includes(userId)}
          onPress={() => onChange(toggleItem(selectedIds, userId))}
        />
      ))}
    </CardList>
  );
}

/** roster is the result of useRoster. Each tap passes the new selectedIds to onChange. */
export function PlayerPickerSheet({ onDismiss, ...listProps }) {
  return (
    <BottomSheet
      title="Who gets this workout?"
      footer={<Button label="Done" onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <PlayerList {...listProps} />
    </BottomSheet>
  );
}
