import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardChangesDialogProps {
  /** Must be false while the form is saving, so that the screen can close afterwards. */
  hasUnsavedChanges: boolean;
}

/** Asks before the screen is closed by its back button, a swipe or the Android back button. */
export const DiscardChangesDialog = ({
  hasUnsavedChanges,
}: DiscardChangesDialogProps): ReactElement => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function handleDiscard(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      isVisible={blockedAction !== null}
      onConfirm={handleDiscard}
      onCancel={() => setBlockedAction(null)}
    />
  );
};
