import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BRAND_COLORS, RADIUS } from '@/theme';

interface PhotoCounterProps {
  index: number;
  photoCount: number;
}

export const PhotoCounter = ({ index, photoCount }: PhotoCounterProps): ReactElement => (
  <View style={styles.counter}>
    <AppText variant="badge" color="onBrand">{`${index + 1}/${photoCount}`}</AppText>
  </View>
);

const styles = StyleSheet.create({
  counter: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.full,
    backgroundColor: BRAND_COLORS.photoOverlay,
  },
});
