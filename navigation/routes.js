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
