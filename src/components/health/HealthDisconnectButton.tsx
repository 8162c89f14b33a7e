import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useServices } from '@/hooks/useServices';
import { updateHealthLink } from '@/services/database/healthLink';

interface HealthDisconnectButtonProps {
  /** Hides the button only: the dialog must stay mounted during its dismissal. */
  isVisible: boolean;
}

export const HealthDisconnectButton = ({
  isVisible,
}: HealthDisconnectButtonProps): ReactElement => {
  const { storeName } = useServices().healthSink;
  const { mutate: updateLink } = useDatabaseMutation(updateHealthLink);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function handleConfirm(): void {
    setIsDialogVisible(false);
    updateLink({ enabled: false });
  }

  return (
    <>
      {isVisible ? (
        <Button label="Disconnect" variant="secondary" onPress={() => setIsDialogVisible(true)} />
      ) : null}
      <ConfirmDialog
        title={`Disconnect ${storeName}?`}
        message={`Kinscale stops sharing weigh-ins on every phone on this account. What is already in ${storeName} stays there.`}
        confirmLabel="Stop sharing"
        isDestructive
        isVisible={isDialogVisible}
        onConfirm={handleConfirm}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
};
