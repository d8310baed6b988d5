import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { CardListItem } from '../common/CardList';
import { SCREEN_PADDING } from './Screen';

/** A screen's content: children, followed by a card with renderRow(item) for each of items. */
export function VirtualizedCardList({ items, getKey, renderRow, onEndReached, children }) {
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardListItem>
      )}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={SCREEN_PADDING}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.md },
});
