import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ActivityFeedScreen } from '../screens/ActivityFeedScreen';
import { AssignmentDetailScreen } from '../screens/AssignmentDetailScreen';
import { AssignmentsScreen } from '../screens/AssignmentsScreen';
import { PastAssignmentsScreen } from '../screens/PastAssignmentsScreen';
import { PlayerDetailScreen } from '../screens/PlayerDetailScreen';
import { PlayerSessionScreen } from '../screens/PlayerSessionScreen';
import { SessionDetailScreen } from '../screens/SessionDetailScreen';
import { TeamDashboardScreen } from '../screens/TeamDashboardScreen';
import { TeamStatsScreen } from '../screens/TeamStatsScreen';
import { WorkoutsScreen } from '../screens/WorkoutsScreen';
import { ZoneDetailScreen } from '../screens/ZoneDetailScreen';
import { ROUTES } from './routes';

const Stack = createNativeStackNavigator();

/** One tab's stack. Every tab has all detail routes, so Back returns to where the user came from. */
export function TabStack({ firstRouteName, firstScreen }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={firstRouteName} component={firstScreen} />
      <Stack.Screen name={ROUTES.sessionDetail} component={SessionDetailScreen} />
      <Stack.Screen name={ROUTES.zoneDetail} component={ZoneDetailScreen} />
      <Stack.Screen name={ROUTES.workouts} component={WorkoutsScreen} />
      <Stack.Screen name={ROUTES.assignments} component={AssignmentsScreen} />
      <Stack.Screen name={ROUTES.teamDashboard} component={TeamDashboardScreen} />
      <Stack.Screen name={ROUTES.teamStats} component={TeamStatsScreen} />
      <Stack.Screen name={ROUTES.activityFeed} component={ActivityFeedScreen} />
      <Stack.Screen name={ROUTES.pastAssignments} component={PastAssignmentsScreen} />
      <Stack.Screen name={ROUTES.assignmentDetail} component={AssignmentDetailScreen} />
      <Stack.Screen name={ROUTES.playerDetail} component={PlayerDetailScreen} />
      <Stack.Screen name={ROUTES.playerSession} component={PlayerSessionScreen} />
    </Stack.Navigator>
  );
}
