import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  createProfileFormSchema,
  EMPTY_PROFILE_FORM,
  toProfileFormValues,
  type ProfileFormValues,
} from '@/domain/profiles/profileForm';
import { useSettingsStore } from '@/store/settingsStore';
import type { HeightUnit } from '@/types/preferences';
import type { ProfileInput } from '@/types/profile';

export type ProfileForm = UseFormReturn<ProfileFormValues, unknown, ProfileInput>;

function getHeightUnit(): HeightUnit {
  return useSettingsStore.getState().heightUnit;
}

/** Returns a form that edits `profile`, or an empty one without it. */
export function useProfileForm(profile?: ProfileInput): ProfileForm {
  return useForm<ProfileFormValues, unknown, ProfileInput>({
    // Reads the unit on each validation: changing it validates before the next render.
    resolver: (values, context, options) =>
      zodResolver(createProfileFormSchema(getHeightUnit(), profile?.heightCm))(
        values,
        context,
        options,
      ),
    defaultValues: profile ? toProfileFormValues(profile, getHeightUnit()) : EMPTY_PROFILE_FORM,
  });
}
