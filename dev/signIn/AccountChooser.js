import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { CardList } from '../../components/common/CardList';
import { IconSquare } from '../../components/common/IconSquare';
import { ListRow } from '../../components/common/ListRow';
import { BottomSheet } from '../../components/overlay/BottomSheet';
import { COLORS } from '../../constants/theme';
import { SEEDED_ACCOUNTS } from '../accounts.mjs';

export function AccountChooser({ onChoose, onCreate, onDismiss }) {
  return (
    <BottomSheet title="Choose an account" onDismiss={onDismiss}>
      <CardList>
        <ListRow
          aria-label="New account"
          leading={<IconSquare icon="account-plus-outline" />}
          title="New account"
          subtitle="Start from the first launch"
          hasChevron
          onPress={onCreate}
        />
      </CardList>
      <CardList>
        {Object.values(SEEDED_ACCOUNTS).map((account) => (
          <ListRow
            key={account.email}
            aria-label={`${account.displayName}, ${account.description}`}
            leading={<Avatar name={account.displayName} />}
            title={account.displayName}
            subtitle={account.description}
            hasChevron
            onPress={() => onChoose(account)}
          />
        ))}
      </CardList>
      <AppText variant="caption" color={COLORS.textSecondary} align="center">
        These test accounts exist only on your emulators.
      </AppText>
    </BottomSheet>
  );
}
