import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useServerPhotoSource } from '@/hooks/photos/useServerPhotoSource';
import { SPACING, createStylesHook, useTheme } from '@/theme';

const FADE_DURATION_MS = 150;

interface PostPhotoProps {
  path: string;
  contentFit: 'cover' | 'contain';
  /** A photo that failed to load is requested again when this changes. */
  isOffline?: boolean;
}

/** Decorative: the enclosing control names the photo. */
export const PostPhoto = ({
  path,
  contentFit,
  isOffline = false,
}: PostPhotoProps): ReactElement => {
  const styles = useStyles();
  const { colors } = useTheme();
  const source = useServerPhotoSource(path);
  const [failure, setFailure] = useState<{ wasOffline: boolean } | null>(null);

  if (failure?.wasOffline === isOffline) {
    return (
      <View style={styles.placeholder}>
        <ImageOff size={28} color={colors.textMuted} />
        <AppText variant="caption" color="textMuted">
          Photo not available
        </AppText>
      </View>
    );
  }

  return (
    <Image
      source={source}
      accessibilityLabel=""
      contentFit={contentFit}
      cachePolicy="memory-disk"
      transition={FADE_DURATION_MS}
      onLoad={() => setFailure(null)}
      onError={() => setFailure({ wasOffline: isOffline })}
      style={styles.photo}
    />
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  photo: { flex: 1 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    backgroundColor: colors.inset,
  },
}));
