import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import { useServices } from '@/hooks/useServices';
import { hasErrorCode } from '@/services/api/hasErrorCode';

interface DeleteAccountDialogProps {
  isVisible: boolean;
  onClose: () => void;
}

function describeFailure(error: Error): string {
  return hasErrorCode(error, 'network_error')
    ? 'We couldn’t reach Kinscale to delete your account. Check your connection and try again.'
    : 'Your account couldn’t be deleted. Please try again in a moment.';
}

export const DeleteAccountDialog = ({
  isVisible,
  onClose,
}: DeleteAccountDialogProps): ReactElement => {
  const { sessionManager } = useServices();
  const profileCount = useProfiles().length;
  const profilesText = profileCount === 1 ? 'your profile' : `${profileCount} profiles`;
  const deletion = useMutation({ mutationFn: () => sessionManager.deleteAccount() });

  function handleCancel(): void {
    if (deletion.isPending) return;
    deletion.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      title="Delete your account?"
      message={`This erases ${profilesText} with all measurements and goals, and your posts, comments and likes. You can’t undo this. To keep a copy, export your history first.`}
      confirmLabel="Delete everything"
      error={deletion.error ? describeFailure(deletion.error) : undefined}
      isDestructive
      isLoading={deletion.isPending}
      isVisible={isVisible}
      onConfirm={() => deletion.mutate()}
      onCancel={handleCancel}
    />
  );
};
