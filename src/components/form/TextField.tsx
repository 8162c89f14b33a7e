import type { ReactElement } from 'react';

import { FormField, type FieldProps } from './FormField';
import { Input, type InputProps } from './Input';

type TextFieldProps = FieldProps & Omit<InputProps, 'hasError'>;

export const TextField = ({
  label,
  error,
  hint,
  style,
  ...inputProps
}: TextFieldProps): ReactElement => (
  <FormField label={label} error={error} hint={hint} style={style}>
    <Input aria-label={label} hasError={Boolean(error)} {...inputProps} />
  </FormField>
);
