import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';

import { TodayAssignments } from '../components/assignments/TodayAssignments';
import { Button } from '../components/common/Button';
import { CardList } from '../components/common/CardList';
import { CourtBackdrop } from '../components/court/CourtBackdrop';
import { NoticeList } from '../components/history/NoticeList';
import { CoachedTeams } from '../components/home/CoachedTeams';
import { Greeting } from '../components/home/Greeting';
import { OverallCard } from '../components/home/OverallCard';
import { QuickActions } from '../components/home/QuickActions';
import { Screen } from '../components/layout/Screen';
import { SectionHeader } from '../components/layout/SectionHeader';
import { SessionRow } from '../components/session/SessionRow';
import { useProfile } from '../hooks/account/useProfile';
import { useCoachedTeamSummaries } from '../hooks/assignments/useCoachedTeamSummaries';
import { useTodayAssignments } from '../hooks/assignments/useTodayAssignments';
import { useHistoryNotices } from '../hooks/history/useHistoryNotices';
import { useHistoryStatus } from '../hooks/history/useHistoryStatus';
import { useSessionRowProps } from '../hooks/history/useSessionRowProps';
import { useStartSession } from '../hooks/live/useStartSession';
import { useOverview } from '../hooks/stats/useOverview';
import { useNow } from '../hooks/useNow';
import { ROUTES } from '../navigation/routes';
import { MINUTE_MS } from '../utils/dates';

export function HomeScreen({ navigation }) {
  const { profile } = useProfile();
  const now = useNow(MINUTE_MS);
  const overview = useOverview();
  const history = useHistoryStatus();
  const notices = useHistoryNotices();
  const todayAssignments = useTodayAssignments();
  const teamSummaries = useCoachedTeamSummaries();
  const getRowProps = useSessionRowProps();
  const startSession = useStartSession();
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  const openTab = (tabName, screen) => navigation.navigate(tabName, { screen, pop: true });
  // The order depends on memberships only, so no section moves when the history loads.
  const isCoachOnly = teamSummaries.length > 0 && !todayAssignments.isPlayer;
  const coachedTeams = (
    <CoachedTeams
      summaries={teamSummaries}
      onOpenTeam={(teamId) => navigation.navigate(ROUTES.teamDashboard, { teamId })}
    />
  );

  return (
    <Screen hasGradient backdrop={<CourtBackdrop />} scrollViewRef={scrollViewRef}>
      <Greeting displayName={profile.displayName} now={now} />
      <NoticeList notices={notices} />
      {isCoachOnly && (
        <>
          {coachedTeams}
          <SectionHeader title="Your shooting" />
        </>
      )}
      <OverallCard
        overview={overview}
        historyStatus={history.status}
        isCompact={isCoachOnly || todayAssignments.isPlayer}
        onRetry={history.retry}
        onOpenStats={() => openTab(ROUTES.statsTab, ROUTES.courtStats)}
      />
      <Button label="Start Free Session" icon="basketball" onPress={startSession} />
      <QuickActions
        onOpenWorkouts={() => navigation.navigate(ROUTES.workouts)}
        onJoinTeam={() => navigation.navigate(ROUTES.joinTeam)}
        onCreateTeam={() => navigation.navigate(ROUTES.createTeam)}
      />
      <TodayAssignments
        {...todayAssignments}
        onStart={startSession}
        onOpenAll={() => navigation.navigate(ROUTES.assignments)}
      />
      {!isCoachOnly && coachedTeams}
      {overview.recentSessions.length > 0 && (
        <>
          <SectionHeader
            title="Recent sessions"
            actionLabel="See all"
            onAction={() => openTab(ROUTES.historyTab, ROUTES.history)}
          />
          <CardList>
            {overview.recentSessions.map((session) => (
              <SessionRow key={session.id} {...getRowProps(session)} />
            ))}
          </CardList>
        </>
      )}
    </Screen>
  );
}
