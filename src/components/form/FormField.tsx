import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

interface FormFieldProps extends FieldProps {
  children: ReactNode;
}

/** Places the label above a control, and its error or hint below. */
export const FormField = ({
  label,
  error,
  hint,
  style,
  children,
}: FormFieldProps): ReactElement => {
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="caption" color="error">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
});
