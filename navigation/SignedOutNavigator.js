import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { PrivacyScreen } from '../screens/PrivacyScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { AppNavigationContainer } from './AppNavigationContainer';
import { ROUTES } from './routes';

const Stack = createNativeStackNavigator();

export function SignedOutNavigator() {
  return (
    <AppNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={ROUTES.signIn} component={SignInScreen} />
        <Stack.Screen name={ROUTES.privacy} component={PrivacyScreen} />
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
