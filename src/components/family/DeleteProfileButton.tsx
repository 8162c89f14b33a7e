import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { formatCount } from '@/domain/units/numberFormatting';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { countMeasurements } from '@/services/database/measurementQueries';
import { MEASUREMENTS_TABLE } from '@/services/database/tableNames';
import type { Profile } from '@/types/profile';

interface DeleteProfileButtonProps {
  profile: Pick<Profile, 'id' | 'name'>;
  onConfirm: () => void;
}

export const DeleteProfileButton = ({
  profile,
  onConfirm,
}: DeleteProfileButtonProps): ReactElement => {
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: measurementCount } = useDatabaseQuery({
    queryKey: ['measurementCount', profile.id],
    tableNames: [MEASUREMENTS_TABLE],
    read: (reader) => countMeasurements(reader, profile.id),
  });
  const measurementsText =
    measurementCount === undefined ? 'measurements' : formatCount(measurementCount, 'measurement');
  const consequence =
    measurementCount === 0
      ? 'This profile has no measurements on this phone.'
      : `This deletes the profile and its ${measurementsText}.`;

  function handleConfirm(): void {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <Button
        label="Delete profile"
        variant="destructive"
        icon={Trash}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        title={`Delete ${profile.name}?`}
        message={`${consequence} Any taken on your other phones are deleted too. You can’t undo this.`}
        confirmLabel="Delete"
        isDestructive
        isVisible={isConfirming}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};
