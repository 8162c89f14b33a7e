import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BRAND_COLORS, RADIUS, SPACING } from '@/theme';

import { DialTicks } from './DialTicks';

export const DIAL_CARD_HEIGHT = 232;

interface DialCardProps {
  /** The needle's position from 0 to 1, or null for no needle. */
  position: number | null;
  /** `Badge` elements with the `onBrand` tone, shown along the bottom edge. */
  chips?: ReactNode;
  /** Shown inside the arc. */
  children: ReactNode;
}

export const DialCard = ({ position, chips, children }: DialCardProps): ReactElement => (
  <LinearGradient
    colors={BRAND_COLORS.dialGradient}
    start={{ x: 0.1, y: 0 }}
    end={{ x: 0.9, y: 1 }}
    style={styles.card}
  >
    <View style={styles.ticks}>
      <DialTicks position={position} />
    </View>
    <View style={styles.center}>{children}</View>
    <View style={styles.chips}>{chips}</View>
  </LinearGradient>
);

const styles = StyleSheet.create({
  card: {
    minHeight: DIAL_CARD_HEIGHT,
    padding: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: BRAND_COLORS.dialGradient[1],
    overflow: 'hidden',
  },
  ticks: { position: 'absolute', top: 14, left: SPACING.sm, right: SPACING.sm, height: 196 },
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: 44 },
  chips: {
    minHeight: 26,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
  },
});
