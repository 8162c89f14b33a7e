import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FormField } from '@/components/form/FormField';
import { InputFrame } from '@/components/form/InputFrame';
import { SPACING } from '@/theme';

export const CODE_LENGTH = 6;
const LABEL = 'Sign-in code';

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  onComplete: (code: string) => void;
  error?: string;
}

/** A whole code that is pasted or autofilled after `previousCode` replaces it. */
function parseCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const appendedDigits = digits.slice(previousCode.length);
  return (appendedDigits.length >= CODE_LENGTH ? appendedDigits : digits).slice(0, CODE_LENGTH);
}

/** One transparent input above six cells, so that paste and one-time-code autofill work. */
export const CodeInput = ({ value, onChange, onComplete, error }: CodeInputProps): ReactElement => {
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(text: string): void {
    const code = parseCode(text, value);
    if (code === value) return;
    onChange(code);
    if (code.length === CODE_LENGTH) onComplete(code);
  }

  return (
    <FormField label={LABEL} error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View key={index} style={styles.cell}>
              <InputFrame
                isFocused={isFocused && index === value.length}
                hasError={Boolean(error)}
                style={styles.frame}
              >
                <AppText variant="value">{value[index]}</AppText>
              </InputFrame>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={LABEL}
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          inputMode="numeric"
          // A tap would otherwise move the hidden caret between the digits.
          selection={{ start: value.length, end: value.length }}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </FormField>
  );
};

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1 },
  frame: { height: 60, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: 'transparent',
    opacity: 0.02,
  },
});
