import { z } from 'zod/v3';

import { toCalendarDate } from '@/domain/time/localTime';
import {
  EMPTY_QUANTITY_INPUT,
  parseHeightInput,
  toHeightInput,
  type QuantityInput,
} from '@/domain/units/quantityInput';
import { countCodePoints } from '@/domain/text/countCodePoints';
import type { HeightUnit } from '@/types/preferences';
import type { ActivityLevel, ProfileInput, Sex } from '@/types/profile';

export const MAX_NAME_LENGTH = 20;
export const MIN_HEIGHT_CM = 100;
export const MAX_HEIGHT_CM = 220;

const HEIGHT_ERRORS: Record<HeightUnit, string> = {
  cm: 'Enter a height between 100 and 220 cm.',
  ftIn: 'Enter a height between 3 ft 4 in and 7 ft 2 in.',
};

export interface ProfileFormValues {
  name: string;
  sex: Sex | null;
  birthDate: string | null;
  height: QuantityInput;
  activity: ActivityLevel;
  photoThumb: string | null;
}

export const EMPTY_PROFILE_FORM: ProfileFormValues = {
  name: '',
  sex: null,
  birthDate: null,
  height: EMPTY_QUANTITY_INPUT,
  activity: 'normal',
  photoThumb: null,
};

export function toProfileFormValues(
  profile: ProfileInput,
  heightUnit: HeightUnit,
): ProfileFormValues {
  const { name, sex, birthDate, heightCm, activity, photoThumb } = profile;
  return {
    name,
    sex,
    birthDate,
    height: toHeightInput(heightCm, heightUnit),
    activity,
    photoThumb,
  };
}

/** Keeps `storedHeightCm` when `input` still shows it: whole inches do not convert back exactly. */
function resolveHeightCm(
  input: QuantityInput,
  unit: HeightUnit,
  storedHeightCm?: number,
): number | null {
  const heightCm = parseHeightInput(input, unit);
  if (storedHeightCm === undefined) return heightCm;
  return heightCm === parseHeightInput(toHeightInput(storedHeightCm, unit), unit)
    ? storedHeightCm
    : heightCm;
}

export function createProfileFormSchema(
  heightUnit: HeightUnit,
  storedHeightCm?: number,
): z.ZodType<ProfileInput, z.ZodTypeDef, ProfileFormValues> {
  const heightError = HEIGHT_ERRORS[heightUnit];

  return z
    .object({
      name: z
        .string()
        .trim()
        .min(1, 'Enter a name.')
        .refine(
          (name) => countCodePoints(name) <= MAX_NAME_LENGTH,
          `Use at most ${MAX_NAME_LENGTH} characters.`,
        ),
      sex: z
        .custom<Sex | null>()
        .pipe(
          z.enum(['male', 'female'], { message: 'Choose one. The body formulas depend on it.' }),
        ),
      birthDate: z
        .string()
        .nullable()
        .pipe(
          z
            .string({ message: 'Choose a birth date.' })
            .refine((date) => date <= toCalendarDate(new Date()), 'Choose a date in the past.'),
        ),
      height: z
        .custom<QuantityInput>()
        .transform((input) => resolveHeightCm(input, heightUnit, storedHeightCm))
        .pipe(
          z
            .number({ message: heightError })
            .min(MIN_HEIGHT_CM, heightError)
            .max(MAX_HEIGHT_CM, heightError),
        ),
      activity: z.enum(['low', 'normal', 'athlete']),
      photoThumb: z.string().nullable(),
    })
    .transform(({ height, ...fields }) => ({ ...fields, heightCm: height }));
}
