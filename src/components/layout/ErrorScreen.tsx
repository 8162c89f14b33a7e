import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorCard } from '@/components/common/ErrorCard';

import { Screen } from './Screen';

interface ErrorScreenProps {
  onRetry: () => void;
}

export const ErrorScreen = ({ onRetry }: ErrorScreenProps): ReactElement => (
  <Screen contentStyle={styles.content}>
    <ErrorCard
      message="Your measurements are still saved. If this keeps happening, check that your phone has free storage."
      onRetry={onRetry}
    />
  </Screen>
);

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
