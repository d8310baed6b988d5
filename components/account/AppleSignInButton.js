import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';

import { RADII, SIZES } from '../../constants/theme';
import { Button } from '../common/Button';

/** The system's own button. It has no busy state, so a plain button replaces it while isLoading. */
export function AppleSignInButton({ onPress, isLoading = false }) {
  if (isLoading) return <Button variant="light" label="Signing in" isLoading />;

  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={RADII.control}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: SIZES.button },
});
