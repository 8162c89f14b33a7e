import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getGoalWarning } from '@/domain/goals/getGoalWarning';
import {
  createGoalFormSchema,
  toGoalFormValues,
  type GoalFormValues,
  type GoalInput,
} from '@/domain/goals/goalForm';
import { usePushPermissionPrompt } from '@/hooks/notifications/usePushPermissionPrompt';
import { useToday } from '@/hooks/useClock';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useServices } from '@/hooks/useServices';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import type { GoalStatus } from '@/services/goals/readGoalStatus';
import { saveGoal } from '@/services/goals/saveGoal';
import { showToast } from '@/store/toastStore';
import type { Profile } from '@/types/profile';

export type GoalFormControl = Control<GoalFormValues, unknown, GoalInput>;

interface GoalForm {
  control: GoalFormControl;
  isDirty: boolean;
  isSaving: boolean;
  /** The reason that the submitted goal awaits confirmation, or null. */
  warning: string | null;
  submitForm(onInvalid: () => void): void;
  confirmWarning(): void;
  dismissWarning(): void;
}

/** Validates and saves the goal of `profile`. */
export function useGoalForm(profile: Profile, { goal, latestWeightKg }: GoalStatus): GoalForm {
  const formatter = useUnitFormatter();
  const today = useToday();
  const { createUuid } = useServices();
  const requestNotificationPermission = usePushPermissionPrompt('goalOn');
  const [warning, setWarning] = useState<string | null>(null);
  const mutation = useDatabaseMutation((transaction, input: GoalInput) =>
    saveGoal(transaction, profile.id, input, createUuid),
  );
  const form = useForm<GoalFormValues, unknown, GoalInput>({
    resolver: zodResolver(createGoalFormSchema({ goal, latestWeightKg, today, formatter })),
    // A goal pulled from another phone updates only the fields that the user has not edited.
    values: toGoalFormValues(goal, formatter.weightUnit),
    resetOptions: { keepDirtyValues: true },
  });

  function handleSaved({ existingGoalId }: GoalInput): void {
    form.reset(form.getValues(), { keepDirtyValues: false });
    Keyboard.dismiss();
    showToast('Goal saved');
    if (existingGoalId === null) requestNotificationPermission();
  }

  function saveInput(input: GoalInput): void {
    setWarning(null);
    mutation.mutate(input, { onSuccess: () => handleSaved(input) });
  }

  function saveOrWarn(input: GoalInput): void {
    const message = input.existingGoalId === null ? getGoalWarning(input, profile, today) : null;
    if (message === null) saveInput(input);
    else setWarning(message);
  }

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    isSaving: mutation.isPending,
    warning,
    submitForm: (onInvalid) => void form.handleSubmit(saveOrWarn, onInvalid)(),
    confirmWarning: () => void form.handleSubmit(saveInput)(),
    dismissWarning: () => setWarning(null),
  };
}
