import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Both calls reject on Android once the activity is destroyed, when there is no screen to keep awake.
export const keepAwake = {
  activate: () => activateKeepAwakeAsync().catch(() => {}),
  deactivate: () => deactivateKeepAwake().catch(() => {}),
};
