import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Subtitle } from './Subtitle';

/** The first row of a card. */
export function CardHeading({ leading, title, subtitle, trailing }) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle && <Subtitle text={subtitle} />}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, marginRight: -SPACING.sm },
});
