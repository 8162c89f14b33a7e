import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

export interface PhotoPagerHandle {
  scrollToIndex: (index: number) => void;
}

interface PhotoPagerProps {
  paths: string[];
  index: number;
  onIndexChange: (index: number) => void;
  renderPhoto: (path: string, index: number) => ReactElement;
  ref?: Ref<PhotoPagerHandle>;
}

/** Fills its parent with one photo at a time. */
export const PhotoPager = ({
  paths,
  index,
  onIndexChange,
  renderPhoto,
  ref,
}: PhotoPagerProps): ReactElement => {
  const scrollViewRef = useRef<ScrollView>(null);
  const [pageSize, setPageSize] = useState({ width: 0, height: 0 });

  function scrollToPage(pageIndex: number, animated: boolean): void {
    scrollViewRef.current?.scrollTo({ x: pageIndex * pageSize.width, animated });
  }

  useImperativeHandle(ref, () => ({ scrollToIndex: (pageIndex) => scrollToPage(pageIndex, true) }));

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const pageIndex = Math.round(nativeEvent.contentOffset.x / pageSize.width);
    if (pageIndex >= 0 && pageIndex < paths.length) onIndexChange(pageIndex);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      tabIndex={0}
      scrollEnabled={paths.length > 1}
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent: { layout } }) =>
        setPageSize({ width: layout.width, height: layout.height })
      }
      onContentSizeChange={() => scrollToPage(index, false)}
      onScroll={handleScroll}
      style={StyleSheet.absoluteFill}
    >
      {paths.map((path, pageIndex) => (
        <View key={path} style={pageSize}>
          {renderPhoto(path, pageIndex)}
        </View>
      ))}
    </ScrollView>
  );
};
