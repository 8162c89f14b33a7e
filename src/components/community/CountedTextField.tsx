import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { getExcessLengthMessage } from '@/domain/community/contentRules';

import { CharacterCounter } from './CharacterCounter';

/** Longer text scrolls inside the field, which keeps the caret above the keyboard. */
const MAX_VISIBLE_LINE_COUNT = 6;

interface CountedTextFieldProps {
  label: string;
  value: string;
  /** Longer input is kept and reported, so that pasted text is not cut off. */
  maxLength: number;
  placeholder?: string;
  error?: string;
  isDisabled?: boolean;
  onChangeText: (text: string) => void;
}

export const CountedTextField = ({
  maxLength,
  error,
  isDisabled,
  ...fieldProps
}: CountedTextFieldProps): ReactElement => (
  <View>
    <TextField
      multiline
      numberOfLines={MAX_VISIBLE_LINE_COUNT}
      readOnly={isDisabled}
      error={getExcessLengthMessage(fieldProps.value, maxLength) ?? error}
      {...fieldProps}
    />
    <View style={styles.counter}>
      <CharacterCounter text={fieldProps.value} maxLength={maxLength} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  counter: { position: 'absolute', top: 0, right: 0 },
});
