import { COLORS } from '../../constants/theme';
import { CardList } from '../common/CardList';
import { IconSquare } from '../common/IconSquare';
import { ListRow } from '../common/ListRow';
import { BottomSheet } from './BottomSheet';

/** A menu of actions, each `{ icon, label, description?, isDestructive?, onPress }`. Picking one closes it. */
export function ActionSheet({ title, actions, onDismiss }) {
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <CardList>
        {actions.map(({ icon, label, description, isDestructive, onPress }) => (
          <ListRow
            key={label}
            aria-label={label}
            leading={
              <IconSquare icon={icon} color={isDestructive ? COLORS.danger : COLORS.primary} />
            }
            title={label}
            titleColor={isDestructive ? COLORS.danger : COLORS.text}
            subtitle={description}
            onPress={() => {
              onDismiss();
              onPress();
            }}
          />
        ))}
      </CardList>
    </BottomSheet>
  );
}
