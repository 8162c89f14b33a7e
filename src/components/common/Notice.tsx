import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TONE_ROLES, useTheme, type Tone } from '@/theme';
import type { IconComponent } from '@/types/icon';

import { AppText } from './AppText';

interface NoticeProps {
  icon: IconComponent;
  message: string;
  title?: string;
  tone?: Tone;
  /** Compact buttons, in a row below the message. */
  children?: ReactNode;
}

/** An inline tinted message. */
export const Notice = ({
  icon: Icon,
  title,
  message,
  tone = 'accent',
  children,
}: NoticeProps): ReactElement => {
  const { colors } = useTheme();
  const { foreground, background } = TONE_ROLES[tone];

  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon size={18} color={colors[foreground]} />
      <View style={styles.body}>
        {title ? (
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: SPACING.md, borderRadius: RADIUS.card },
  body: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
});
