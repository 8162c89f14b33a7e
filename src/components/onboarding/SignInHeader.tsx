import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { BRAND_COLORS, RADIUS, SPACING } from '@/theme';

import { SignInArtwork } from './SignInArtwork';

export const SignInHeader = (): ReactElement => {
  const topInset = useSafeAreaInsets().top;

  return (
    <LinearGradient
      colors={BRAND_COLORS.dialGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.header, { paddingTop: topInset + SPACING.xl }]}
    >
      <View style={styles.artwork}>
        <SignInArtwork />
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
  artwork: { flexGrow: 4 },
  tagline: { fontSize: 17, lineHeight: 26 },
  spacer: { flexGrow: 1 },
});
