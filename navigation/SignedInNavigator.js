import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useProfile } from '../hooks/account/useProfile';
import { useIsLiveSessionRestored, useRestoredSession } from '../hooks/live/useRestoredSession';
import { CreateTeamScreen } from '../screens/CreateTeamScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { JoinTeamScreen } from '../screens/JoinTeamScreen';
import { LiveSessionScreen } from '../screens/LiveSessionScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ProfileLoadingScreen } from '../screens/ProfileLoadingScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { SessionSummaryScreen } from '../screens/SessionSummaryScreen';
import { WorkoutBuilderScreen } from '../screens/WorkoutBuilderScreen';
import { AppNavigationContainer } from './AppNavigationContainer';
import { ROUTES } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const TASK_OPTIONS = { animation: 'slide_from_bottom' };
const NO_SWIPE_BACK_OPTIONS = { animation: 'fade', gestureEnabled: false };
const LIVE_SESSION_STATE = { routes: [{ name: ROUTES.tabs }, { name: ROUTES.liveSession }] };

function MainNavigator() {
  const { hasLiveSession } = useRestoredSession();
  return (
    <AppNavigationContainer initialState={hasLiveSession ? LIVE_SESSION_STATE : undefined}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
        <Stack.Screen
          name={ROUTES.liveSession}
          component={LiveSessionScreen}
          options={NO_SWIPE_BACK_OPTIONS}
        />
        <Stack.Screen name={ROUTES.sessionSummary} component={SessionSummaryScreen} />
        <Stack.Screen name={ROUTES.joinTeam} component={JoinTeamScreen} options={TASK_OPTIONS} />
        <Stack.Screen
          name={ROUTES.createTeam}
          component={CreateTeamScreen}
          options={TASK_OPTIONS}
        />
        <Stack.Screen
          name={ROUTES.workoutBuilder}
          component={WorkoutBuilderScreen}
          options={TASK_OPTIONS}
        />
        <Stack.Screen name={ROUTES.editProfile} component={EditProfileScreen} />
        <Stack.Screen name={ROUTES.privacy} component={PrivacyScreen} />
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}

export function SignedInNavigator() {
  const { profile } = useProfile();
  const isLiveSessionRestored = useIsLiveSessionRestored();
  if (profile) return isLiveSessionRestored ? <MainNavigator /> : null;

  return (
    <AppNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {profile === null ? (
          <Stack.Screen name={ROUTES.profileSetup} component={ProfileSetupScreen} />
        ) : (
          <Stack.Screen name={ROUTES.profileLoading} component={ProfileLoadingScreen} />
        )}
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
