import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useModalQueue } from '@/hooks/useModalQueue';
import { useTheme } from '@/theme';

interface OverlayProps {
  /** The dialog's accessible name. iOS and Android read the heading of its content instead. */
  label: string;
  isVisible: boolean;
  /** Called for a tap on the backdrop and for the Android back button. */
  onClose: () => void;
  justifyContent?: 'center' | 'flex-end';
  children: ReactNode;
}

/**
 * The base of every sheet and dialog. Overlays are presented one after another, so one must not
 * contain another. An overlay is dismissed for as long as its screen is not focused.
 */
export const Overlay = ({
  label,
  isVisible,
  onClose,
  justifyContent = 'center',
  children,
}: OverlayProps): ReactElement => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  // iOS cannot present from a covered screen, whose overlay would then block the queue.
  const isPresented = useModalQueue(isVisible && isScreenFocused);

  return (
    <Modal
      aria-label={label}
      visible={isPresented}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the padding that a sheet reserves for the home indicator.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { justifyContent, backgroundColor: colors.backdrop }]}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
});
