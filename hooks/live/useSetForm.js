import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { parseSetInput, stepSetInput } from '../../utils/live/setInput';

/**
 * Holds set mode's input. onSave(counts) returns whether the set was logged; a refused set keeps its
 * input. The picker changes activeField, which is the field being typed in, or else makes.
 */
export function useSetForm({ initialAttempts, onSave }) {
  const [input, setInput] = useState({ attempts: String(initialAttempts), makes: '' });
  const [focusedField, setFocusedField] = useState(null);
  const savedInputRef = useRef(null);
  const activeField = focusedField ?? 'makes';
  const { counts, error } = parseSetInput(input);

  function stopTyping() {
    Keyboard.dismiss();
    setFocusedField(null);
  }

  useEffect(() => {
    // Android's back button hides the keyboard but leaves the field focused.
    const subscription = Keyboard.addListener('keyboardDidHide', stopTyping);
    return () => subscription.remove();
  }, []);

  function changeText(field, text) {
    setInput((current) => ({ ...current, [field]: text }));
  }

  function stepCount(field, delta) {
    setInput((current) => stepSetInput(current, field, delta));
    stopTyping();
  }

  function pickCount(count) {
    changeText(activeField, String(count));
    stopTyping();
  }

  function saveSet() {
    // A second tap can arrive before the render that clears makes.
    if (savedInputRef.current === input) return;
    stopTyping();
    if (!onSave(counts)) return;
    savedInputRef.current = input;
    setInput({ attempts: String(counts.attempts), makes: '' });
  }

  return {
    input,
    counts,
    error,
    activeField,
    isTyping: focusedField !== null,
    startTyping: setFocusedField,
    stopTyping,
    changeText,
    stepCount,
    pickCount,
    saveSet,
  };
}
