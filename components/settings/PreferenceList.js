import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { CardList } from '../common/CardList';
import { IconSquare } from '../common/IconSquare';
import { ListRow } from '../common/ListRow';
import { RequestErrorBanner } from '../feedback/RequestErrorBanner';
import { Toggle } from '../form/Toggle';

function ToggleRow({ icon, color, title, subtitle, value, isPending = false, onChange }) {
  return (
    <ListRow
      leading={
        isPending ? (
          <ActivityIndicator accessibilityLabel="Saving" color={color} style={styles.spinner} />
        ) : (
          <IconSquare icon={icon} color={color} />
        )
      }
      title={title}
      subtitle={subtitle}
      trailing={
        <Toggle
          accessibilityLabel={title}
          value={value}
          isDisabled={isPending}
          onChange={onChange}
        />
      }
    />
  );
}

export function PreferenceList({
  isSharing,
  isSharingPending,
  sharingErrorMessage,
  onChangeSharing,
  isHapticsEnabled,
  onChangeHaptics,
}) {
  return (
    <CardList>
      <View>
        <ToggleRow
          icon="eye-outline"
          color={COLORS.assigned}
          title="Share free sessions"
          subtitle="Lets current coaches see past and future ones"
          value={isSharing}
          isPending={isSharingPending}
          onChange={onChangeSharing}
        />
        <RequestErrorBanner message={sharingErrorMessage} style={styles.error} />
      </View>
      <ToggleRow
        icon="vibrate"
        color={COLORS.warning}
        title="Haptics"
        value={isHapticsEnabled}
        onChange={onChangeHaptics}
      />
    </CardList>
  );
}

const styles = StyleSheet.create({
  spinner: { width: SIZES.iconSquare, height: SIZES.iconSquare },
  error: { marginBottom: SPACING.md },
});
