import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { TabHeader } from '@/components/layout/TabHeader';
import { RADIUS, SPACING, createStylesHook } from '@/theme';

const STEP_NUMBERS = [1, 2];

interface OnboardingHeaderProps {
  stepNumber: number;
  title: string;
  /** A button, shown after the title. */
  children?: ReactNode;
}

export const OnboardingHeader = ({
  stepNumber,
  title,
  children,
}: OnboardingHeaderProps): ReactElement => {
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
      <TabHeader title={title}>{children}</TabHeader>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  header: { gap: SPACING.md, paddingTop: SPACING.sm, marginBottom: -SPACING.sm },
  steps: { flexDirection: 'row', gap: 6 },
  step: { flex: 1, height: 5, borderRadius: RADIUS.full, backgroundColor: colors.border },
  reachedStep: { backgroundColor: colors.accent },
}));
