import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { useHasPostDraft } from '@/hooks/community/useHasPostDraft';
import { useServices } from '@/hooks/useServices';
import { useSyncStore } from '@/store/syncStore';
import { showErrorToast } from '@/store/toastStore';
import { useWeighInStore } from '@/store/weighInStore';

import { describeSignOut } from './describeSignOut';

interface SignOutDialogProps {
  isVisible: boolean;
  onClose: () => void;
}

export const SignOutDialog = ({ isVisible, onClose }: SignOutDialogProps): ReactElement => {
  const { sessionManager } = useServices();
  const unsyncedCount = useSyncStore((state) => state.pendingCount + state.failedCount);
  const unassignedCount = useWeighInStore((state) => state.pendingAssignments.length);
  const hasPostDraft = useHasPostDraft();

  function handleConfirm(): void {
    onClose();
    sessionManager
      .signOut()
      .catch(() => showErrorToast('Your data couldn’t be removed from this phone.'));
  }

  return (
    <ConfirmDialog
      title="Sign out?"
      message={describeSignOut(unsyncedCount, unassignedCount, hasPostDraft)}
      confirmLabel="Yes, sign out"
      isDestructive={unsyncedCount + unassignedCount > 0 || hasPostDraft}
      isVisible={isVisible}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
};
