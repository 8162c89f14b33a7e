import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandIcon } from '@/components/brand/BrandIcon';
import { DialTicks } from '@/components/brand/DialTicks';
import { AppText } from '@/components/common/AppText';
import { BRAND_COLORS, RADIUS, SPACING } from '@/theme';

// A shorter window would show only a fragment of the dial.
const MIN_DIAL_WINDOW_HEIGHT = 720;

export const SignInHeader = (): ReactElement => {
  const topInset = useSafeAreaInsets().top;
  const hasDial = useWindowDimensions().height >= MIN_DIAL_WINDOW_HEIGHT;

  return (
    <LinearGradient
      colors={BRAND_COLORS.dialGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.header, { paddingTop: topInset + SPACING.xl }]}
    >
      <View style={styles.brand}>
        {hasDial ? (
          <View style={styles.dial}>
            <DialTicks position={0.4} />
          </View>
        ) : null}
        <BrandIcon isOnBrand />
      </View>
      <AppText role="heading" variant="display" color="onBrand">
        Kinscale
      </AppText>
      <AppText color="onBrandMuted" style={styles.tagline}>
        {'One scale, the whole family.\nStep on and see the full picture.'}
      </AppText>
      <View style={styles.spacer} />
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingBottom: RADIUS.sheet + SPACING.md,
    marginBottom: -RADIUS.sheet,
    backgroundColor: BRAND_COLORS.dialGradient[1],
    overflow: 'hidden',
  },
  brand: { flexGrow: 3, justifyContent: 'center' },
  dial: {
    position: 'absolute',
    left: 112,
    bottom: SPACING.md,
    width: 380,
    height: 245,
    opacity: 0.55,
  },
  tagline: { fontSize: 17, lineHeight: 26 },
  spacer: { flexGrow: 1 },
});
