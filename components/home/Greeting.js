import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { getGreeting } from '../../utils/home/greeting';
import { AppText } from '../common/AppText';

/** Returns the largest text variant in which displayName fits one line of a narrow phone. */
function getNameVariant(displayName) {
  if (displayName.length <= 12) return 'display';
  return displayName.length <= 18 ? 'title' : 'heading';
}

export function Greeting({ displayName, now }) {
  return (
    <View style={styles.greeting}>
      <AppText color={COLORS.textSecondary}>{getGreeting(now)}</AppText>
      <AppText role="heading" variant={getNameVariant(displayName)} style={styles.name}>
        {displayName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { paddingTop: SPACING.sm },
  name: { marginVertical: -2 },
});
