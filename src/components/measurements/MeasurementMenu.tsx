import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { ActionSheet, type SheetAction } from '@/components/overlay/ActionSheet';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { SAVE_FAILED_MESSAGE, useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { deleteMeasurement } from '@/services/database/measurements';
import { showToast } from '@/store/toastStore';
import type { Measurement } from '@/types/measurement';

import { MoveMeasurementSheet } from './MoveMeasurementSheet';

interface MeasurementMenuProps {
  measurement: Measurement;
}

/** The header button that edits, moves or deletes `measurement`. */
export const MeasurementMenu = ({ measurement }: MeasurementMenuProps): ReactElement => {
  const navigation = useAppNavigation();
  const weightText = useUnitFormatter().formatWeight(measurement.weightKg);
  const deletion = useDatabaseMutation(deleteMeasurement);
  const [overlay, setOverlay] = useState<'menu' | 'move' | 'delete' | null>(null);

  const editAction: SheetAction = {
    title: 'Edit weight or time',
    icon: Pencil,
    onPress: () => navigation.navigate('WeightEntry', { measurementId: measurement.id }),
  };
  const commonActions: SheetAction[] = [
    { title: 'Move to another profile', icon: ArrowRightLeft, onPress: () => setOverlay('move') },
    {
      title: 'Delete measurement',
      icon: Trash,
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];

  function closeOverlay(): void {
    setOverlay(null);
  }

  function handleDeleted(): void {
    closeOverlay();
    navigation.goBack();
    showToast('Measurement deleted');
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="More options" onPress={() => setOverlay('menu')} />
      <ActionSheet
        title="This measurement"
        actions={measurement.source === 'manual' ? [editAction, ...commonActions] : commonActions}
        isVisible={overlay === 'menu'}
        onClose={closeOverlay}
      />
      {overlay === 'move' ? (
        <MoveMeasurementSheet measurement={measurement} onClose={closeOverlay} />
      ) : null}
      <ConfirmDialog
        title="Delete this measurement?"
        message={`${weightText} and its results are removed from every phone on your account. This can’t be undone.`}
        confirmLabel="Delete"
        error={deletion.isError ? SAVE_FAILED_MESSAGE : undefined}
        isDestructive
        isLoading={deletion.isPending}
        isVisible={overlay === 'delete'}
        onConfirm={() => deletion.mutate(measurement.id, { onSuccess: handleDeleted })}
        onCancel={closeOverlay}
      />
    </>
  );
};
