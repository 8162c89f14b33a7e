import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import {
  createWeightEntrySchema,
  toWeightEntryFormValues,
  type InitialWeightEntry,
  type WeightEntry,
  type WeightEntryFormValues,
} from '@/domain/measurements/weightEntryForm';
import { toReadingTime } from '@/domain/time/localTime';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useServices } from '@/hooks/useServices';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { insertWeightEntry, updateWeightEntry } from '@/services/database/weightEntries';
import type { Measurement } from '@/types/measurement';
import type { Profile } from '@/types/profile';

export type WeightEntryControl = Control<WeightEntryFormValues, unknown, WeightEntry>;

interface WeightEntryFormState {
  control: WeightEntryControl;
  isDirty: boolean;
  isSaving: boolean;
  isSaved: boolean;
  submitForm: () => void;
}

/** Returns a form that edits `measurement`, or without it adds a measurement to `profile`. */
export function useWeightEntryForm(
  profile: Profile,
  measurement?: Measurement,
): WeightEntryFormState {
  const { createUuid } = useServices();
  const { weightUnit } = useUnitFormatter();
  // One id per form makes a double tap on Save idempotent.
  const [initialEntry] = useState<InitialWeightEntry>(
    () =>
      measurement ?? { id: createUuid(), weightKg: null, note: null, ...toReadingTime(new Date()) },
  );
  const form = useForm<WeightEntryFormValues, unknown, WeightEntry>({
    resolver: zodResolver(createWeightEntrySchema(initialEntry, weightUnit, profile.birthDate)),
    defaultValues: toWeightEntryFormValues(initialEntry, weightUnit),
  });
  const mutation = useDatabaseMutation((transaction, entry: WeightEntry) =>
    measurement
      ? updateWeightEntry(transaction, initialEntry, entry)
      : insertWeightEntry(transaction, { ...entry, id: initialEntry.id }, profile),
  );
  const validateAndSave = form.handleSubmit((entry) => mutation.mutate(entry));

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    isSaving: mutation.isPending,
    isSaved: mutation.isSuccess,
    submitForm: () => void validateAndSave(),
  };
}
