import { IconSquare } from './IconSquare';
import { ListRow } from './ListRow';

/** A list row that is a button, with a tinted icon. */
export function ActionRow({ icon, color, title, onPress, ...rowProps }) {
  return (
    <ListRow
      aria-label={title}
      leading={<IconSquare icon={icon} color={color} />}
      title={title}
      onPress={() => onPress()}
      {...rowProps}
    />
  );
}
