import { StyleSheet, View } from 'react-native';

import { TabButton } from '../components/layout/TabButton';
import { COLORS, SPACING } from '../constants/theme';
import { useNotStartedCount } from '../hooks/assignments/useNotStartedCount';
import { ROUTES } from './routes';

export function TabBar({ state, descriptors, navigation, insets }) {
  const notStartedCount = useNotStartedCount();

  function openTab(route, isSelected) {
    // The tab's stack listens for tabPress, and returns to its first screen when already selected.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}
    >
      {state.routes.map((route, index) => {
        const { title, icon } = descriptors[route.key].options;
        const isSelected = index === state.index;
        return (
          <TabButton
            key={route.key}
            title={title}
            icon={icon}
            badgeCount={route.name === ROUTES.teamsTab ? notStartedCount : 0}
            isSelected={isSelected}
            onPress={() => openTab(route, isSelected)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: COLORS.background },
});
