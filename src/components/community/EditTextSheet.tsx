import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { Sheet } from '@/components/overlay/Sheet';
import { isValidContentText } from '@/domain/community/contentRules';
import type { CommunityMutation } from '@/hooks/community/useCommunityMutation';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { getFailureMessage } from '@/services/community/communityErrors';
import type { Content } from '@/services/community/types';

import { CountedTextField } from './CountedTextField';

interface EditTextSheetProps {
  noun: 'post' | 'comment';
  savedText: string;
  maxLength: number;
  mutation: CommunityMutation<string, Content>;
  isVisible: boolean;
  onClose: () => void;
}

export const EditTextSheet = ({
  noun,
  savedText,
  maxLength,
  mutation,
  isVisible,
  onClose,
}: EditTextSheetProps): ReactElement => {
  const [editedText, setEditedText] = useState<string | null>(null);
  const text = editedText ?? savedText;
  const hasChanges = text.trim() !== savedText.trim();
  const { isConfirming, requestClose, confirmDiscard, cancelDiscard } = useDiscardConfirmation(
    hasChanges && !mutation.isPending,
    closeSheet,
  );

  function closeSheet(): void {
    onClose();
    setEditedText(null);
    mutation.reset();
  }

  function handleCloseRequest(): void {
    if (!mutation.isPending) requestClose();
  }

  return (
    <>
      <Sheet
        title={`Edit ${noun}`}
        isVisible={isVisible && !isConfirming}
        onClose={handleCloseRequest}
        footer={
          <Button
            label="Save"
            isLoading={mutation.isPending}
            isDisabled={!hasChanges || !isValidContentText(text, maxLength)}
            onPress={() => mutation.mutate(text.trim(), { onSuccess: closeSheet })}
          />
        }
      >
        <CountedTextField
          label="Text"
          value={text}
          maxLength={maxLength}
          error={mutation.isError ? getFailureMessage(mutation.error) : undefined}
          isDisabled={mutation.isPending}
          onChangeText={setEditedText}
        />
      </Sheet>
      <ConfirmDialog
        title="Discard your changes?"
        message={`Your ${noun} stays as it was.`}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        isVisible={isConfirming}
        onConfirm={confirmDiscard}
        onCancel={cancelDiscard}
      />
    </>
  );
};
