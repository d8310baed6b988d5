import { SectionList, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { CardListItem } from '../common/CardList';
import { StaleDataBanner } from '../feedback/RemoteStatus';
import { Skeleton } from '../feedback/Skeleton';
import { SCREEN_PADDING } from '../layout/Screen';
import { SectionLabel } from '../layout/SectionHeader';
import { CompletedAssignmentRow } from './CompletedAssignmentRow';
import { PageFooter } from './PageFooter';
import { PendingAssignmentCard } from './PendingAssignmentCard';

const SECTION_TITLES = {
  overdue: 'Overdue',
  pending: 'Pending',
  expired: 'Overdue by 2 weeks or more',
  completed: 'Completed',
};

/** A player's assignments. groups and pages are those of useAssignmentGroups. */
export function AssignmentSections({ groups, pages, today, status, onStart, onOpenSession }) {
  const sections = Object.entries(SECTION_TITLES)
    .map(([key, title]) => ({ key, title, data: groups[key], page: pages[key] }))
    .filter((section) => section.data.length > 0);
  const hasSeveralTeams =
    new Set(
      Object.values(groups)
        .flat()
        .map((assignment) => assignment.teamId),
    ).size > 1;
  const isCompletedLoading = !pages.completed.records && pages.completed.status === 'loading';

  function renderItem({ item, index, section }) {
    if (section.key !== 'completed') {
      return (
        <PendingAssignmentCard
          assignment={item}
          showsTeamName={hasSeveralTeams}
          today={today}
          onStart={onStart}
        />
      );
    }
    return (
      <CardListItem isFirst={index === 0} isLast={index === section.data.length - 1}>
        <CompletedAssignmentRow
          assignment={item}
          showsTeamName={hasSeveralTeams}
          today={today}
          onOpenSession={onOpenSession}
        />
      </CardListItem>
    );
  }

  return (
    <SectionList
      sections={sections}
      renderItem={renderItem}
      renderSectionHeader={({ section: { key, title } }) => (
        <SectionLabel
          title={title}
          style={[styles.label, key === 'completed' && styles.labelAboveRows]}
        />
      )}
      renderSectionFooter={({ section: { page, title } }) =>
        page ? <PageFooter page={page} accessibilityLabel={`Show older, ${title}`} /> : null
      }
      ListHeaderComponent={<StaleDataBanner status={status} />}
      ListFooterComponent={
        isCompletedLoading ? (
          <View style={styles.skeleton}>
            <Skeleton rowCount={2} />
          </View>
        ) : null
      }
      // Each section's header and footer count as items.
      initialNumToRender={16}
      stickySectionHeadersEnabled={false}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={SCREEN_PADDING}
    />
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.lg },
  skeleton: { marginTop: SPACING.xl },
  labelAboveRows: { marginBottom: SPACING.md },
});
