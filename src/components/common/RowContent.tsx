import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';
import type { IconComponent } from '@/types/icon';

import { AppText } from './AppText';
import { IconTile } from './IconTile';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** Shown in place of `icon`, for example an avatar. */
  leading?: ReactNode;
  isDestructive?: boolean;
  /** Shown after the text. */
  children?: ReactNode;
}

/** The layout that list, radio and switch rows share. */
export const RowContent = ({
  title,
  subtitle,
  icon,
  leading,
  isDestructive = false,
  children,
}: RowContentProps): ReactElement => (
  <View style={styles.row}>
    {icon ? <IconTile icon={icon} tone={isDestructive ? 'error' : 'accent'} /> : leading}
    <View style={styles.text}>
      <AppText variant={subtitle ? 'bodyStrong' : 'row'} color={isDestructive ? 'error' : 'text'}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      ) : null}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
