import { getFocusedRouteNameFromRoute } from '@react-navigation/native';

/** Route names. A comment lists the route's params; a question mark means optional. */
export const ROUTES = {
  signIn: 'SignIn',
  profileLoading: 'ProfileLoading',
  profileSetup: 'ProfileSetup',

  // Full-screen routes, above the tabs.
  tabs: 'Tabs',
  liveSession: 'LiveSession',
  sessionSummary: 'SessionSummary', // sessionId
  joinTeam: 'JoinTeam',
  createTeam: 'CreateTeam',
  workoutBuilder: 'WorkoutBuilder', // teamId, workout? ({ name, drills }), assigneeIds?
  editProfile: 'EditProfile',
  privacy: 'Privacy',

  homeTab: 'HomeTab',
  statsTab: 'StatsTab',
  historyTab: 'HistoryTab',
  teamsTab: 'TeamsTab',
  settingsTab: 'SettingsTab',

  // The first route of each tab.
  home: 'Home',
  courtStats: 'CourtStats',
  history: 'History',
  teams: 'Teams',
  settings: 'Settings',

  // Detail routes, which open inside the current tab.
  sessionDetail: 'SessionDetail', // sessionId
  zoneDetail: 'ZoneDetail', // zoneId, filter
  workouts: 'Workouts',
  assignments: 'Assignments', // teamId?
  teamDashboard: 'TeamDashboard', // teamId
  teamStats: 'TeamStats', // teamId
  activityFeed: 'ActivityFeed', // teamId
  pastAssignments: 'PastAssignments', // teamId
  assignmentDetail: 'AssignmentDetail', // teamId, assignmentId
  playerDetail: 'PlayerDetail', // teamId, playerId
  playerSession: 'PlayerSession', // teamId, playerId, sessionId
};

function openInTab(navigation, tabName, routeName, params) {
  navigation.popTo(ROUTES.tabs, {
    screen: tabName,
    params: { screen: routeName, params, initial: false, pop: routeName === ROUTES.teams },
  });
}

/** Closes the current full-screen route and opens routeName in the Teams tab. */
export function openInTeamsTab(navigation, routeName, params) {
  openInTab(navigation, ROUTES.teamsTab, routeName, params);
}

/** Closes the current full-screen route and opens routeName in the tab beneath it. */
export function openInCurrentTab(navigation, routeName, params) {
  const tabsRoute = navigation.getState().routes.find((route) => route.name === ROUTES.tabs);
  const tabName = getFocusedRouteNameFromRoute(tabsRoute) ?? ROUTES.homeTab;
  openInTab(navigation, tabName, routeName, params);
}
