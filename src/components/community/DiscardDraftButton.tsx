import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { deleteDraft } from '@/services/community/storedDraft';

export const DiscardDraftButton = (): ReactElement => {
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: discardDraft } = useDatabaseMutation(deleteDraft);

  function handleConfirm(): void {
    setIsConfirming(false);
    discardDraft(undefined, { onSuccess: () => navigation.goBack() });
  }

  return (
    <>
      <IconButton icon={Trash} label="Discard draft" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        title="Discard this draft?"
        message="You’ll start with an empty post next time."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        isVisible={isConfirming}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};
