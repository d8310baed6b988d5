import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const EFFECTS_BY_KIND = {
  make: () => impactAsync(ImpactFeedbackStyle.Heavy),
  miss: () => impactAsync(ImpactFeedbackStyle.Light),
  undo: () => notificationAsync(NotificationFeedbackType.Warning),
  drillComplete: () => notificationAsync(NotificationFeedbackType.Success),
  selection: () => selectionAsync(),
};

export const haptics = {
  play(kind) {
    // A haptic only repeats what the screen shows, so a failure needs no handling.
    EFFECTS_BY_KIND[kind]().catch(() => {});
  },
};
