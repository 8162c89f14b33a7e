import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TONE_ROLES, useTheme, type Tone } from '@/theme';
import type { IconComponent } from '@/types/icon';

import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export const Badge = ({ label, tone = 'neutral', icon: Icon }: BadgeProps): ReactElement => {
  const { colors } = useTheme();
  const { foreground, background } = TONE_ROLES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {Icon ? <Icon size={13} color={colors[foreground]} /> : null}
      <AppText variant="badge" color={foreground} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.full,
  },
});
