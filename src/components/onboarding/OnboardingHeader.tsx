import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RADIUS, SPACING, createStylesHook } from '@/theme';

const STEP_NUMBERS = [1, 2];

interface OnboardingHeaderProps {
  stepNumber: number;
  title: string;
}

export const OnboardingHeader = ({ stepNumber, title }: OnboardingHeaderProps): ReactElement => {
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
        style={styles.steps}
      >
        {STEP_NUMBERS.map((number) => (
          <View key={number} style={[styles.step, number <= stepNumber && styles.reachedStep]} />
        ))}
      </View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  header: { gap: SPACING.lg, paddingTop: SPACING.sm, marginBottom: -SPACING.sm },
  steps: { flexDirection: 'row', gap: 6 },
  step: { flex: 1, height: 5, borderRadius: RADIUS.full, backgroundColor: colors.border },
  reachedStep: { backgroundColor: colors.accent },
}));
