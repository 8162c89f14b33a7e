import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

interface DiscardRequest {
  /** The navigation that would have removed the screen; null if only the sheet is to close. */
  blockedAction: NavigationAction | null;
}

interface DiscardConfirmation {
  isConfirming: boolean;
  requestClose: () => void;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
}

/** While `hasUnsavedChanges`, requires a confirmation to close a sheet or to remove its screen. */
export function useDiscardConfirmation(
  hasUnsavedChanges: boolean,
  closeSheet: () => void,
): DiscardConfirmation {
  const navigation = useNavigation();
  const [request, setRequest] = useState<DiscardRequest | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setRequest({ blockedAction: data.action }));

  function requestClose(): void {
    if (hasUnsavedChanges) setRequest({ blockedAction: null });
    else closeSheet();
  }

  function confirmDiscard(): void {
    setRequest(null);
    closeSheet();
    if (request?.blockedAction) navigation.dispatch(request.blockedAction);
  }

  return {
    isConfirming: request !== null,
    requestClose,
    confirmDiscard,
    cancelDiscard: () => setRequest(null),
  };
}
