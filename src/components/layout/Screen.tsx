import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/hooks/useBottomInset';
import { SPACING, createStylesHook } from '@/theme';

interface ScreenProps {
  /** Pinned above the content, usually a `ScreenHeader` or a `TabHeader`. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false for a virtualized list, which then applies side padding and `useBottomInset`. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollViewRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** Keeps content clear of the status bar, the home indicator, the tab bar and the keyboard. */
export const Screen = ({
  header,
  footer,
  isScrollable = true,
  contentStyle,
  scrollViewRef,
  children,
}: ScreenProps): ReactElement => {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the padding that the footer reserves for the home indicator.
      keyboardVerticalOffset={footer ? SPACING.md - bottomInset : 0}
      style={[styles.screen, { paddingTop: topInset + SPACING.md }]}
    >
      {header ? <View style={styles.header}>{header}</View> : null}
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: footer ? SPACING.lg : bottomInset },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  scrollContent: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  fixedContent: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
