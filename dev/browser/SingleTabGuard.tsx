import { useFonts } from 'expo-font';
import AppWindow from 'lucide-react-native/icons/app-window';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FadeInView } from '@/components/common/FadeInView';
import { StateCard } from '@/components/common/StateCard';
import { FONT_SOURCES, LIGHT_COLORS, SPACING } from '@/theme';

const LOCK_NAME = 'kinscale.database';
// A free lock is granted before this delay ends, so the only tab never shows the message.
const MESSAGE_DELAY_MS = 500;

/** Resolves when this tab holds the lock. The browser releases it when the tab closes. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request(LOCK_NAME, () => {
      resolve();
      return new Promise<never>(() => {});
    });
  });
}

/** Renders `children` in one tab at a time: in a browser, SQLite opens its files exclusively. */
export const SingleTabGuard = ({ children }: PropsWithChildren): ReactNode => {
  useFonts(FONT_SOURCES);
  const [hasLock, setHasLock] = useState(false);

  useEffect(() => {
    if (!hasLock) void acquireTabLock().then(() => setHasLock(true));
  }, [hasLock]);

  if (hasLock) return children;

  return (
    <FadeInView delayMs={MESSAGE_DELAY_MS} offsetY={0} style={styles.page}>
      <StateCard
        icon={AppWindow}
        title="Kinscale is open in another tab"
        message="The preview runs in one tab at a time. Close the other tab to continue here, or use another browser profile as a second phone."
      />
    </FadeInView>
  );
};

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.lg,
    backgroundColor: LIGHT_COLORS.background,
  },
});
