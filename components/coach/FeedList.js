import { SectionList, StyleSheet } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { formatEventTime } from '../../utils/coach/feed';
import { formatRelativeDate } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { CardListItem } from '../common/CardList';
import { IconSquare } from '../common/IconSquare';
import { ListRow } from '../common/ListRow';
import { SCREEN_PADDING } from '../layout/Screen';
import { SectionLabel } from '../layout/SectionHeader';

const ICONS_BY_TYPE = {
  joined: { icon: 'account-plus', color: COLORS.warning },
  started: { icon: 'play', color: COLORS.primary },
  completed: { icon: 'check-bold', color: COLORS.success },
  sessionSaved: { icon: 'basketball', color: COLORS.assigned },
};

function FeedRow({ row, now, onPress }) {
  const time = formatEventTime(row.createdAt, now);
  return (
    <ListRow
      aria-label={`${row.title}, ${row.subtitle}, ${time}`}
      leading={<IconSquare {...ICONS_BY_TYPE[row.type]} />}
      title={row.title}
      subtitle={row.subtitle}
      trailing={
        <AppText variant="caption" color={COLORS.textSecondary}>
          {time}
        </AppText>
      }
      onPress={() => onPress(row)}
    />
  );
}

/** The sections of createFeedSections. onRowPress receives the row. */
export function FeedList({ sections, today, now, onRowPress }) {
  return (
    <SectionList
      sections={sections}
      renderSectionHeader={({ section }) => (
        <SectionLabel title={formatRelativeDate(section.date, today)} style={styles.label} />
      )}
      renderItem={({ item, index, section }) => (
        <CardListItem isFirst={index === 0} isLast={index === section.data.length - 1}>
          <FeedRow row={item} now={now} onPress={onRowPress} />
        </CardListItem>
      )}
      initialNumToRender={16}
      stickySectionHeadersEnabled={false}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={SCREEN_PADDING}
    />
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.lg, marginBottom: SPACING.md },
});
