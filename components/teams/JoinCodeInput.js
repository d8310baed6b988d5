import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useMaskedInputProps } from 'react-native-mask-input';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { JOIN_CODE_LENGTH, normalizeJoinCode } from '../../functions/domain/joinCode.js';
import { Figure } from '../common/Figure';
import { Pulse } from '../common/Pulse';

const CODE_MASK = Array(JOIN_CODE_LENGTH).fill(/[a-z0-9]/i);

function CodeCell({ character, isActive, isInvalid }) {
  return (
    <View style={[styles.cell, isInvalid && styles.invalidCell, isActive && styles.activeCell]}>
      {character && <Figure value={character.toUpperCase()} size="lg" />}
      {isActive && <Pulse style={styles.caret} />}
    </View>
  );
}

/**
 * One cell for each character, under an invisible masked input. Inserted text that is long enough
 * to hold a whole code goes to onPaste, because the mask would keep only its first letters.
 */
export function JoinCodeInput({ value, isInvalid, isEditable, onChange, onPaste }) {
  const [isFocused, setIsFocused] = useState(false);
  const maskedInput = useMaskedInputProps({ value, mask: CODE_MASK, onChangeText: onChange });

  function handleChangeText(text) {
    const insertedText = text.startsWith(value) ? text.slice(value.length) : text;
    if (normalizeJoinCode(insertedText).length >= JOIN_CODE_LENGTH) onPaste(insertedText);
    else maskedInput.onChangeText(text);
  }

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: JOIN_CODE_LENGTH }, (_, index) => (
          <CodeCell
            key={index}
            character={value[index]}
            isActive={isFocused && index === value.length}
            isInvalid={isInvalid}
          />
        ))}
      </View>
      <TextInput
        aria-label="Join code"
        value={maskedInput.value}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        readOnly={!isEditable}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance="dark"
        keyboardType="ascii-capable"
        returnKeyType="done"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: COLORS.outline,
    borderRadius: RADII.card,
    backgroundColor: COLORS.card,
  },
  activeCell: { borderColor: COLORS.primary },
  invalidCell: { borderColor: COLORS.danger },
  // A vertical caret would read as the letter I.
  caret: { width: SPACING.lg, height: 2, marginTop: SPACING.xl, backgroundColor: COLORS.primary },
  // iOS ignores touches below an opacity of 0.01. With tiny text, any tap puts the caret at its end.
  input: { opacity: 0.02, fontSize: 1, color: COLORS.transparent },
});
