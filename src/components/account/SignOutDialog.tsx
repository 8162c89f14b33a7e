import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { formatCount } from '@/domain/units/numberFormatting';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useSyncStore } from '@/store/syncStore';
import { showErrorToast } from '@/store/toastStore';
import { useWeighInStore } from '@/store/weighInStore';

interface SignOutDialogProps {
  isVisible: boolean;
  onClose: () => void;
}

function describeSignOut(email: string, unsyncedCount: number, unassignedCount: number): string {
  if (unsyncedCount > 0) {
    return `This phone has ${formatCount(unsyncedCount, 'change')} that your account doesn’t have yet. Unsynced changes stay here, hidden from other accounts, and upload when you next sign in on this phone as ${email}.`;
  }
  const removalText =
    'Your family’s history is backed up. It is removed from this phone, and comes back when you sign in again.';
  if (unassignedCount === 0) return removalText;
  return `${removalText} ${formatCount(unassignedCount, 'reading')} that you haven’t given to anyone will be discarded.`;
}

export const SignOutDialog = ({ isVisible, onClose }: SignOutDialogProps): ReactElement => {
  const { sessionManager } = useServices();
  const { email } = useSession();
  const unsyncedCount = useSyncStore((state) => state.pendingCount + state.failedCount);
  const unassignedCount = useWeighInStore((state) => state.pendingAssignments.length);

  function handleConfirm(): void {
    onClose();
    sessionManager
      .signOut()
      .catch(() => showErrorToast('Your data couldn’t be removed from this phone.'));
  }

  return (
    <ConfirmDialog
      title="Sign out?"
      message={describeSignOut(email, unsyncedCount, unassignedCount)}
      confirmLabel="Yes, sign out"
      isDestructive={unsyncedCount + unassignedCount > 0}
      isVisible={isVisible}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
};
