import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/theme';
import type { IconComponent } from '@/types/icon';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

interface StateCardProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Shown in place of `icon`. */
  illustration?: ReactNode;
  /** Buttons, stacked below the message. */
  children?: ReactNode;
}

/** Explains an empty, blocked or failed state and offers the next step. */
export const StateCard = ({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: StateCardProps): ReactElement => (
  <Card style={styles.card}>
    {icon ? <IconTile icon={icon} tone={tone} size="large" /> : illustration}
    <View style={styles.column}>
      <AppText role="heading" variant="section" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
    </View>
    {children ? <View style={styles.column}>{children}</View> : null}
  </Card>
);

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.xl },
  column: { alignSelf: 'stretch', gap: SPACING.sm },
});
