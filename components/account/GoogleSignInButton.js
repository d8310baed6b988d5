import { ActivityIndicator, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { GOOGLE_BUTTON_COLORS, GOOGLE_LOGO_PATHS } from '../../constants/googleBrand';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { PressableScale } from '../common/PressableScale';

const LABEL = 'Continue with Google';
const LOGO_SIZE = 20;

export function GoogleSignInButton({ onPress, isLoading = false }) {
  return (
    <PressableScale
      aria-label={LABEL}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={styles.button}
    >
      {isLoading ? (
        <ActivityIndicator color={GOOGLE_BUTTON_COLORS.text} />
      ) : (
        <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 48 48">
          {GOOGLE_LOGO_PATHS.map((path) => (
            <Path key={path.fill} {...path} />
          ))}
        </Svg>
      )}
      <AppText variant="bodyStrong" color={GOOGLE_BUTTON_COLORS.text}>
        {LABEL}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: GOOGLE_BUTTON_COLORS.stroke,
    borderRadius: RADII.control,
    backgroundColor: GOOGLE_BUTTON_COLORS.fill,
  },
});
