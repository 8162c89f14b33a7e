import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { BRAND_COLORS, RADIUS, SPACING } from '@/theme';

import { PhotoCounter } from './PhotoCounter';
import { PhotoPager, type PhotoPagerHandle } from './PhotoPager';
import { PostPhoto } from './PostPhoto';

/** Only the iOS scroll view zooms. */
const MAX_ZOOM_SCALE = 3;

interface PhotoViewerProps {
  paths: string[];
  initialIndex: number;
  onClose: () => void;
}

function renderZoomablePhoto(path: string): ReactElement {
  return (
    <ScrollView
      maximumZoomScale={MAX_ZOOM_SCALE}
      alwaysBounceVertical={false}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.page}
    >
      <PostPhoto path={path} contentFit="contain" />
    </ScrollView>
  );
}

/** The full-screen content of an `Overlay`. */
export const PhotoViewer = ({ paths, initialIndex, onClose }: PhotoViewerProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const pagerRef = useRef<PhotoPagerHandle>(null);
  const [index, setIndex] = useState(initialIndex);

  return (
    <View onAccessibilityEscape={onClose} style={[StyleSheet.absoluteFill, styles.viewer]}>
      <StatusBar style="light" />
      <PhotoPager
        ref={pagerRef}
        paths={paths}
        index={index}
        onIndexChange={setIndex}
        renderPhoto={renderZoomablePhoto}
      />
      <View style={[styles.controls, { top: insets.top + SPACING.md, right: SPACING.lg }]}>
        <IconButton
          icon={X}
          label="Close photo"
          variant="plain"
          color="onBrand"
          onPress={onClose}
        />
      </View>
      {paths.length > 1 ? (
        <View style={[styles.controls, { bottom: insets.bottom + SPACING.xl }]}>
          <IconButton
            icon={ChevronLeft}
            label="Previous photo"
            variant="plain"
            color="onBrand"
            isDisabled={index === 0}
            onPress={() => pagerRef.current?.scrollToIndex(index - 1)}
          />
          <PhotoCounter index={index} photoCount={paths.length} />
          <IconButton
            icon={ChevronRight}
            label="Next photo"
            variant="plain"
            color="onBrand"
            isDisabled={index === paths.length - 1}
            onPress={() => pagerRef.current?.scrollToIndex(index + 1)}
          />
        </View>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  viewer: { alignItems: 'center', backgroundColor: BRAND_COLORS.photoBackdrop },
  page: { flex: 1 },
  controls: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: BRAND_COLORS.photoOverlay,
  },
});
