import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import type { CommunityMutation } from '@/hooks/community/useCommunityMutation';
import { getFailureMessage } from '@/services/community/communityErrors';

interface MutationDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  mutation: CommunityMutation;
  isVisible: boolean;
  onSuccess: () => void;
  onCancel: () => void;
}

/** Confirms a destructive request, and stays open with the reason if it fails. */
export const MutationDialog = ({
  mutation,
  onSuccess,
  onCancel,
  ...dialogProps
}: MutationDialogProps): ReactElement => {
  function handleCancel(): void {
    if (mutation.isPending) return;
    mutation.reset();
    onCancel();
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      isLoading={mutation.isPending}
      error={mutation.isError ? getFailureMessage(mutation.error) : undefined}
      onConfirm={() => mutation.mutate(undefined, { onSuccess })}
      onCancel={handleCancel}
    />
  );
};
