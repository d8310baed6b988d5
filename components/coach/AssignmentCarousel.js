import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/theme';
import { TeamAssignmentCard } from '../assignments/TeamAssignmentCard';

const CARD_GAP = SPACING.sm;
const NEXT_CARD_VISIBLE_WIDTH = 40;

/** One scrolling row of cards, so that the roster stays in view whatever the assignment count. */
export function AssignmentCarousel({ assignments, today, onOpen }) {
  const { width } = useWindowDimensions();
  const trailingWidth = assignments.length > 1 ? CARD_GAP + NEXT_CARD_VISIBLE_WIDTH : SPACING.lg;
  const cardWidth = width - SPACING.lg - trailingWidth;

  return (
    <FlatList
      horizontal
      data={assignments}
      renderItem={({ item }) => (
        <TeamAssignmentCard
          assignment={item}
          today={today}
          onPress={onOpen}
          style={[styles.card, { width: cardWidth }]}
        />
      )}
      snapToInterval={cardWidth + CARD_GAP}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.lg },
  content: { paddingLeft: SPACING.lg, paddingRight: SPACING.lg - CARD_GAP },
  card: { justifyContent: 'space-between', marginRight: CARD_GAP },
});
