import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { CardListItem } from '../components/common/CardList';
import { EmptyState } from '../components/feedback/EmptyState';
import { Skeleton } from '../components/feedback/Skeleton';
import { HistoryFallback } from '../components/history/HistoryFallback';
import { NoticeList } from '../components/history/NoticeList';
import { WeekVolumeCard } from '../components/history/WeekVolumeCard';
import { Screen, SCREEN_PADDING } from '../components/layout/Screen';
import { ScreenTitle } from '../components/layout/ScreenTitle';
import { SectionLabel } from '../components/layout/SectionHeader';
import { SessionRow } from '../components/session/SessionRow';
import { SPACING } from '../constants/theme';
import { useHistory } from '../hooks/history/useHistory';
import { useHistoryNotices } from '../hooks/history/useHistoryNotices';
import { useHistoryStatus } from '../hooks/history/useHistoryStatus';
import { useSessionRowProps } from '../hooks/history/useSessionRowProps';
import { useStartSession } from '../hooks/live/useStartSession';
import { useToday } from '../hooks/useToday';

// The initial rows stay mounted, so the tallest phone (11 rows a screen) holds at most 40 rows.
const VIRTUALIZATION_PROPS = { initialNumToRender: 10, windowSize: 2.5 };

export function HistoryScreen() {
  const { months, days } = useHistory();
  const { status, retry } = useHistoryStatus();
  const notices = useHistoryNotices();
  const getRowProps = useSessionRowProps();
  const startSession = useStartSession();
  const today = useToday();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <Screen isScrollable={false}>
      <SectionList
        ref={listRef}
        testID="history-list"
        sections={months}
        renderSectionHeader={({ section }) => (
          <SectionLabel title={section.title} style={styles.month} />
        )}
        renderItem={({ item, index, section }) => (
          <CardListItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <SessionRow {...getRowProps(item)} />
          </CardListItem>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle title="History" />
            <NoticeList notices={notices} />
            {months.length > 0 && <WeekVolumeCard days={days} today={today} />}
          </View>
        }
        ListEmptyComponent={
          <View style={styles.fallback}>
            <HistoryFallback
              status={status}
              skeleton={<Skeleton blockHeights={[90]} rowCount={6} />}
              onRetry={retry}
            >
              <EmptyState
                icon="history"
                title="No sessions yet"
                message="Every session you finish is kept here, drill by drill."
                actionLabel="Start Free Session"
                onAction={startSession}
              />
            </HistoryFallback>
          </View>
        }
        contentContainerStyle={SCREEN_PADDING}
        stickySectionHeadersEnabled={false}
        showsVerticalScrollIndicator={false}
        {...VIRTUALIZATION_PROPS}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  month: { marginTop: SPACING.lg, marginBottom: SPACING.md },
  fallback: { flexGrow: 1, marginTop: SPACING.md },
});
