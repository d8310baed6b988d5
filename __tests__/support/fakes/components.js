import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '../../../components/common/Button';

export const DATE_PICKER_TEST_ID = 'date-picker';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export function FakeSafeAreaProvider({ children }) {
  return <SafeAreaProvider initialMetrics={PHONE_METRICS}>{children}</SafeAreaProvider>;
}

export function FakeSignInButton({ onPress, isLoading }) {
  return <Button label="Sign in" onPress={onPress} isLoading={isLoading} />;
}

export function FakeDatePicker(props) {
  return <View testID={DATE_PICKER_TEST_ID} {...props} />;
}
