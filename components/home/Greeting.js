import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { getGreeting } from '../../utils/home/greeting';
import { AppText } from '../common/AppText';

const MAX_DISPLAY_VARIANT_LENGTH = 12;

export function Greeting({ displayName, now }) {
  return (
    <View style={styles.greeting}>
      <AppText color={COLORS.textSecondary}>{getGreeting(now)}</AppText>
      <AppText
        role="heading"
        variant={displayName.length > MAX_DISPLAY_VARIANT_LENGTH ? 'title' : 'display'}
        numberOfLines={2}
        adjustsFontSizeToFit
        style={styles.name}
      >
        {displayName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { paddingTop: SPACING.sm },
  name: { marginVertical: -2 },
});
