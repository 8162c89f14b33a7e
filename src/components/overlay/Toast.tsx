import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { FadeInView } from '@/components/common/FadeInView';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { selectHasModal, useModalQueueStore } from '@/store/modalQueueStore';
import { hideToast, useToastStore, type ToastContent } from '@/store/toastStore';
import { RADIUS, SHADOW, SPACING, createStylesHook } from '@/theme';

function getDurationMs({ action, isError }: ToastContent): number {
  if (action) return 8_000;
  return isError ? 4_500 : 2_400;
}

export const Toast = (): ReactElement | null => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const hasModal = useModalQueueStore(selectHasModal);
  // A modal covers the toast, so an error or an action must outlast it.
  const isTimeoutSuspended = hasModal && Boolean(toast?.isError || toast?.action);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast || isTimeoutSuspended) return undefined;
    const timer = setTimeout(hideToast, getDurationMs(toast));
    return () => clearTimeout(timer);
  }, [toast, isTimeoutSuspended]);

  if (!toast) return null;
  const { message, isError, action } = toast;

  function handleAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View style={[styles.container, { top: insets.top + SPACING.xs }]}>
      <FadeInView key={message} offsetY={-16} style={[styles.toast, !action && styles.passThrough]}>
        <IconTile icon={isError ? TriangleAlert : Check} tone={isError ? 'error' : 'normal'} />
        <View style={styles.body}>
          <AppText role="alert" variant="bodyStrong" style={styles.message}>
            {message}
          </AppText>
          {action ? (
            <Button
              label={action.label}
              variant="text"
              size="compact"
              onPress={handleAction}
              style={styles.action}
            />
          ) : null}
        </View>
        {action ? (
          <View style={styles.action}>
            <IconButton
              icon={X}
              label="Dismiss message"
              variant="plain"
              color="textSecondary"
              onPress={hideToast}
            />
          </View>
        ) : null}
      </FadeInView>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
  passThrough: { pointerEvents: 'none' },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  // The action wraps below the message only if it leaves the message less than `flexBasis`.
  message: { flexGrow: 1, flexBasis: 110, paddingVertical: SPACING.xs },
  action: { marginHorizontal: -SPACING.sm },
}));
