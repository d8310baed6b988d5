import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * Intercepts every way of leaving the screen while hasUnsavedInput. dialogProps is for
 * DiscardChangesDialog, or null while it is closed. After a save, call disableGuard before leaving.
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

  function confirmDiscard() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return {
    dialogProps: blockedAction && {
      onConfirm: confirmDiscard,
      onCancel: () => setBlockedAction(null),
    },
    disableGuard() {
      isDisabledRef.current = true;
    },
  };
}
