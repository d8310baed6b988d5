import { StyleSheet } from 'react-native';

import { CardList } from './CardList';
import { IconSquare } from './IconSquare';
import { ListRow } from './ListRow';

/** A card of short explanations. Each of facts is `{ icon, color, title, description }`. */
export function FactList({ facts }) {
  return (
    <CardList>
      {facts.map(({ icon, color, title, description }) => (
        <ListRow
          key={title}
          accessible
          leading={<IconSquare icon={icon} color={color} />}
          title={title}
          subtitle={description}
          style={styles.row}
        />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
