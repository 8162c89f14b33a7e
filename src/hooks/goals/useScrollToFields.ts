import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';

interface ScrollToFieldsProps {
  scrollViewRef: RefObject<ScrollView | null>;
  /** For the view that holds the fields, which must be a direct child of the scroll view. */
  onFieldsLayout(event: LayoutChangeEvent): void;
}

/** Scrolls fields at the end of a screen into view when the keyboard opens. */
export function useScrollToFields(): ScrollToFieldsProps {
  const scrollViewRef = useRef<ScrollView>(null);
  const fieldsYRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollTo({ y: fieldsYRef.current }),
    );
    return () => subscription.remove();
  }, []);

  return {
    scrollViewRef,
    onFieldsLayout({ nativeEvent }) {
      fieldsYRef.current = nativeEvent.layout.y;
    },
  };
}
