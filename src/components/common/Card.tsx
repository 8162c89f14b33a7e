import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SHADOW, SPACING, createStylesHook } from '@/theme';

interface CardProps extends ViewProps {
  hasPadding?: boolean;
}

export const Card = ({ hasPadding = true, style, ...viewProps }: CardProps): ReactElement => {
  const styles = useStyles();
  return <View style={[styles.card, hasPadding && styles.padded, style]} {...viewProps} />;
};

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: SHADOW.card,
  },
  padded: { padding: SPACING.lg },
}));
