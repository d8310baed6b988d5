import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * Intercepts every way of leaving the screen while hasUnsavedInput. Show a dialog while
 * isConfirming, and call disableGuard before navigating away after a successful save.
 */
export function useDiscardGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    Keyboard.dismiss();
    if (isDisabledRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    isConfirming: blockedAction !== null,
    confirmDiscard() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
    cancelDiscard: () => setBlockedAction(null),
    disableGuard() {
      isDisabledRef.current = true;
    },
  };
}
