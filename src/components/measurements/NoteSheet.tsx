import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { Button } from '@/components/common/Button';
import { TextField } from '@/components/form/TextField';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { Sheet } from '@/components/overlay/Sheet';
import { noteSchema } from '@/domain/measurements/noteSchema';
import { SAVE_FAILED_MESSAGE, useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { setMeasurementNote } from '@/services/database/measurements';
import type { Measurement } from '@/types/measurement';

export const NOTE_PLACEHOLDER = 'After a run, before breakfast…';

const resolver = zodResolver(z.object({ note: noteSchema }));

interface NoteSheetProps {
  measurement: Measurement;
  onClose: () => void;
}

export const NoteSheet = ({ measurement, onClose }: NoteSheetProps): ReactElement => {
  const form = useForm({ resolver, defaultValues: { note: measurement.note ?? '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'note' });
  const mutation = useDatabaseMutation((transaction, note: string | null) =>
    setMeasurementNote(transaction, measurement.id, note),
  );
  const { isConfirming, requestClose, confirmDiscard, cancelDiscard } = useDiscardConfirmation(
    fieldState.isDirty,
    onClose,
  );
  const submitForm = form.handleSubmit(({ note }) => mutation.mutate(note, { onSuccess: onClose }));

  return (
    <>
      <Sheet
        title={measurement.note ? 'Edit note' : 'Add a note'}
        isVisible={!isConfirming}
        onClose={requestClose}
        footer={
          <Button label="Save" isLoading={mutation.isPending} onPress={() => void submitForm()} />
        }
      >
        <TextField
          label="Note"
          placeholder={NOTE_PLACEHOLDER}
          autoFocus
          multiline
          value={field.value}
          onChangeText={field.onChange}
          error={mutation.isError ? SAVE_FAILED_MESSAGE : fieldState.error?.message}
        />
      </Sheet>
      <ConfirmDialog
        title="Discard this note?"
        message="What you wrote hasn’t been saved."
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
