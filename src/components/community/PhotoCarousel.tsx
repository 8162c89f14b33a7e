import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { Overlay } from '@/components/overlay/Overlay';
import { RADIUS, createStylesHook } from '@/theme';

import { PhotoCounter } from './PhotoCounter';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';
import { PostPhoto } from './PostPhoto';

interface PhotoCarouselProps {
  paths: string[];
  isOffline: boolean;
}

export const PhotoCarousel = ({ paths, isOffline }: PhotoCarouselProps): ReactElement => {
  const styles = useStyles();
  const [index, setIndex] = useState(0);
  const [isViewerVisible, setIsViewerVisible] = useState(false);
  const closeViewer = (): void => setIsViewerVisible(false);

  const renderPhoto = (path: string, photoIndex: number): ReactElement => (
    <Touchable
      aria-label={`View photo ${photoIndex + 1} of ${paths.length}`}
      onPress={() => setIsViewerVisible(true)}
      style={styles.photo}
    >
      <PostPhoto path={path} contentFit="cover" isOffline={isOffline} />
    </Touchable>
  );

  return (
    <View style={styles.carousel}>
      <PhotoPager paths={paths} index={index} onIndexChange={setIndex} renderPhoto={renderPhoto} />
      {paths.length > 1 ? (
        <View aria-hidden style={styles.counter}>
          <PhotoCounter index={index} photoCount={paths.length} />
        </View>
      ) : null}
      <Overlay label="Photos" isVisible={isViewerVisible} onClose={closeViewer}>
        <PhotoViewer paths={paths} initialIndex={index} onClose={closeViewer} />
      </Overlay>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  carousel: {
    aspectRatio: 3 / 2,
    borderRadius: RADIUS.input,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  photo: { flex: 1 },
  counter: { position: 'absolute', top: 10, right: 10, pointerEvents: 'none' },
}));
