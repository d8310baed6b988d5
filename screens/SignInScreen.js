import { StyleSheet, View } from 'react-native';

import { AppMark } from '../components/account/AppMark';
import { CourtArtwork } from '../components/account/CourtArtwork';
import { AppText } from '../components/common/AppText';
import { PressableScale } from '../components/common/PressableScale';
import { FieldError } from '../components/form/FieldError';
import { Screen } from '../components/layout/Screen';
import { COLORS, SIZES, SPACING } from '../constants/theme';
import { useAuth } from '../contexts/AuthContext';
import { useDependencies } from '../contexts/DependenciesContext';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { ROUTES } from '../navigation/routes';

export function SignInScreen({ navigation }) {
  const { signInProvider } = useDependencies();
  const { signInWithProvider } = useAuth();
  const signIn = useAsyncAction(signInWithProvider, () => 'Sign-in failed, try again');

  return (
    <Screen isScrollable={false}>
      <View style={styles.artwork}>
        <CourtArtwork />
      </View>
      <View style={styles.content}>
        <AppMark />
        <AppText role="heading" variant="display" style={styles.headline}>
          Know your{'\n'}
          <AppText variant="display" color={COLORS.primary}>
            spots.
          </AppText>
        </AppText>
        <AppText color={COLORS.textSecondary}>
          Spotup tracks every make and miss across 14&nbsp;zones, on your own or with your team.
        </AppText>
        <View style={styles.errorSlot}>
          <FieldError message={signIn.errorMessage} />
        </View>
        <signInProvider.Button onPress={signIn.run} isLoading={signIn.isPending} />
        <PressableScale
          role="link"
          aria-label="Privacy"
          onPress={() => navigation.navigate(ROUTES.privacy)}
          style={styles.privacyLink}
        >
          <AppText variant="caption" color={COLORS.textSecondary}>
            How we use your data:{' '}
            <AppText variant="caption" style={styles.underline}>
              Privacy
            </AppText>
          </AppText>
        </PressableScale>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  artwork: { flex: 1, justifyContent: 'flex-end', marginBottom: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg },
  headline: { marginTop: SPACING.lg, marginBottom: SPACING.sm },
  // The slot keeps its height while empty, so a failure does not move the button.
  errorSlot: { minHeight: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  privacyLink: { minHeight: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  underline: { textDecorationLine: 'underline' },
});
