import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { RADIUS, SPACING } from '@/theme';

import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The reason that the last confirmation failed. */
  error?: string;
  isVisible: boolean;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  error,
  isVisible,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement => {
  useAnnouncement(error);

  function handleClose(): void {
    if (!isLoading) onCancel();
  }

  return (
    <Overlay label={title} isVisible={isVisible} onClose={handleClose}>
      <Card onAccessibilityEscape={handleClose} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
          {error ? (
            <AppText role="alert" color="error">
              {error}
            </AppText>
          ) : null}
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" isDisabled={isLoading} onPress={onCancel} />
      </Card>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 360,
    maxHeight: '85%',
    alignSelf: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
  },
  text: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
