import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme';

interface TabHeaderProps {
  title: string;
  /** Buttons, shown after the title. */
  children?: ReactNode;
}

export const TabHeader = ({ title, children }: TabHeaderProps): ReactElement => (
  <View style={styles.header}>
    <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: { flex: 1 },
});
