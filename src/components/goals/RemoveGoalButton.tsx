import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { deleteGoal } from '@/services/database/goals';
import { showToast } from '@/store/toastStore';

interface RemoveGoalButtonProps {
  goalId: string;
}

export const RemoveGoalButton = ({ goalId }: RemoveGoalButtonProps): ReactElement => {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const removal = useDatabaseMutation((transaction) => deleteGoal(transaction, goalId));

  function handleConfirm(): void {
    setIsDialogVisible(false);
    removal.mutate(undefined, { onSuccess: () => showToast('Goal removed') });
  }

  return (
    <>
      <IconButton icon={Trash2} label="Remove goal" onPress={() => setIsDialogVisible(true)} />
      <ConfirmDialog
        title="Remove this goal?"
        message="Its progress and forecast go away. Your measurements stay."
        confirmLabel="Remove"
        isDestructive
        isVisible={isDialogVisible}
        onConfirm={handleConfirm}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
};
