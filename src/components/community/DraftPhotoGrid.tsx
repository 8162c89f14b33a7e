import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { toJpegDataUri } from '@/domain/photos/toJpegDataUri';
import { BRAND_COLORS, MIN_TOUCH_SIZE, RADIUS, SPACING, createStylesHook, useTheme } from '@/theme';

const ASPECT_RATIOS_BY_COUNT: Record<number, number> = { 1: 2, 2: 4 / 3 };

interface DraftPhotoGridProps {
  photos: string[];
  isDisabled: boolean;
  onRemove: (index: number) => void;
}

export const DraftPhotoGrid = ({
  photos,
  isDisabled,
  onRemove,
}: DraftPhotoGridProps): ReactElement => {
  const styles = useStyles();
  const { colors } = useTheme();
  const sources = useMemo(() => photos.map((photo) => ({ uri: toJpegDataUri(photo) })), [photos]);
  const aspectRatio = ASPECT_RATIOS_BY_COUNT[photos.length] ?? 1;

  return (
    <View style={styles.row}>
      {sources.map((source, index) => (
        <View key={index} style={[styles.tile, { aspectRatio }]}>
          <Image
            source={source}
            cachePolicy="none"
            accessibilityLabel={`Photo ${index + 1}`}
            style={StyleSheet.absoluteFill}
          />
          <Touchable
            aria-label={`Remove photo ${index + 1}`}
            disabled={isDisabled}
            onPress={() => onRemove(index)}
            style={styles.removeButton}
          >
            <View style={styles.removeIcon}>
              <X size={16} color={colors.onBrand} />
            </View>
          </Touchable>
        </View>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'flex-end',
    borderRadius: RADIUS.input,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  removeButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeIcon: {
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: BRAND_COLORS.photoOverlay,
  },
}));
