import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';

import { useModalQueue } from '@/hooks/useModalQueue';
import { useTheme } from '@/theme';

const IsInsideOverlayContext = createContext(false);

interface OverlayProps {
  /** Read by screen readers. */
  label: string;
  isVisible: boolean;
  /** Called for a tap on the backdrop and for the Android back button. */
  onClose: () => void;
  justifyContent?: 'center' | 'flex-end';
  children: ReactNode;
}

/**
 * The base of every sheet and dialog. Sibling overlays are presented one after another. To show
 * one above another, render it among the other's children.
 */
export const Overlay = ({
  label,
  isVisible,
  onClose,
  justifyContent = 'center',
  children,
}: OverlayProps): ReactElement => {
  const { colors } = useTheme();
  const isNested = useContext(IsInsideOverlayContext);
  const isFirstInQueue = useModalQueue(isVisible && !isNested);

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  return (
    <Modal
      aria-label={label}
      visible={isNested ? isVisible : isFirstInQueue}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { justifyContent, backgroundColor: colors.backdrop }]}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <IsInsideOverlayContext value>{children}</IsInsideOverlayContext>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
});
