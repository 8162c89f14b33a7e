import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { RowContent } from '@/components/common/RowContent';
import { SPACING } from '@/theme';
import type { IconComponent } from '@/types/icon';

interface InsightCardProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  /** Shown below the text. */
  children?: ReactNode;
}

export const InsightCard = ({ children, ...rowProps }: InsightCardProps): ReactElement => (
  <Card hasPadding={false} style={styles.card}>
    <RowContent {...rowProps} />
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
