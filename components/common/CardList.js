import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';

/** One row's part of a card. A virtualized list uses it directly. */
export function CardListItem({ isFirst, isLast, children }) {
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function CardList({ children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <CardListItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardListItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, backgroundColor: COLORS.card },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  divider: { height: 1, backgroundColor: COLORS.divider },
});
