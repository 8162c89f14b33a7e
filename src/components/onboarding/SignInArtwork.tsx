import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandIcon } from '@/components/brand/BrandIcon';
import { DialTicks } from '@/components/brand/DialTicks';
import { SPACING } from '@/theme';

const MIN_ICON_SIZE = 40;
const MAX_ICON_SIZE = 72;
const MIN_DIAL_HEIGHT = 140;
const MAX_DIAL_HEIGHT = 245;
const DIAL_ASPECT_RATIO = 1.55;

/** Fills its parent. The icon and the dial shrink to fit, and are omitted below their minimum. */
export const SignInArtwork = (): ReactElement => {
  const [availableHeight, setAvailableHeight] = useState(0);
  const iconSize = Math.min(availableHeight, MAX_ICON_SIZE);
  const dialHeight = Math.min(availableHeight, MAX_DIAL_HEIGHT);

  return (
    <View
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
      style={[StyleSheet.absoluteFill, styles.artwork]}
    >
      {dialHeight >= MIN_DIAL_HEIGHT ? (
        <View style={[styles.dial, { width: dialHeight * DIAL_ASPECT_RATIO, height: dialHeight }]}>
          <DialTicks position={0.4} />
        </View>
      ) : null}
      {iconSize >= MIN_ICON_SIZE ? <BrandIcon size={iconSize} isOnBrand /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  artwork: { justifyContent: 'center' },
  dial: { position: 'absolute', left: 112, bottom: SPACING.md, opacity: 0.55 },
});
