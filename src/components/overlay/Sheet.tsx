import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { FadeInView } from '@/components/common/FadeInView';
import { useSwipeDown } from '@/hooks/useSwipeDown';
import { RADIUS, SPACING, createStylesHook } from '@/theme';

import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  subtitle?: string;
  isVisible: boolean;
  onClose: () => void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export const Sheet = ({
  title,
  subtitle,
  isVisible,
  onClose,
  footer,
  children,
}: SheetProps): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const swipeHandlers = useSwipeDown(onClose);

  return (
    <Overlay label={title} isVisible={isVisible} onClose={onClose} justifyContent="flex-end">
      <FadeInView
        offsetY={64}
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          { marginTop: insets.top + SPACING.xxl, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header} {...swipeHandlers}>
          <View style={styles.handle} />
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {subtitle ? <AppText color="textSecondary">{subtitle}</AppText> : null}
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </FadeInView>
    </Overlay>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  sheet: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.full,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
