import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  /** Shown after the title. */
  children?: ReactNode;
}

export const SectionHeader = ({ title, children }: SectionHeaderProps): ReactElement => (
  <View style={styles.header}>
    <AppText role="heading" variant="section" style={styles.title}>
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
