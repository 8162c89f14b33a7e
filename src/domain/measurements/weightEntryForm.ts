import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';

import {
  getLocalDate,
  toCalendarDate,
  toReadingTime,
  toWallClockDate,
  type ReadingTime,
} from '@/domain/time/localTime';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '@/domain/scale/frameRules';
import {
  EMPTY_QUANTITY_INPUT,
  parseWeightInput,
  toWeightInput,
  type QuantityInput,
} from '@/domain/units/quantityInput';
import type { Reading } from '@/types/measurement';
import type { WeightUnit } from '@/types/preferences';

import { noteSchema } from './noteSchema';

export const WEIGHT_ERRORS: Record<WeightUnit, string> = {
  kg: 'Enter a weight between 3 and 250 kg.',
  lb: 'Enter a weight between 6.7 and 551.1 lb.',
  st: 'Enter a weight between 0 st 6.7 lb and 39 st 5.1 lb.',
};

export type WeightEntry = ReadingTime & Pick<Reading, 'weightKg' | 'note'>;

/** What the form opens with. `weightKg` is null for a new entry. */
export type InitialWeightEntry = Omit<WeightEntry, 'weightKg'> & {
  id: string;
  weightKg: number | null;
};

export interface WeightEntryFormValues {
  weight: QuantityInput;
  /** `yyyy-MM-dd`. */
  date: string;
  /** `HH:mm`. */
  time: string;
  note: string;
}

export function toWeightEntryFormValues(
  entry: InitialWeightEntry,
  unit: WeightUnit,
): WeightEntryFormValues {
  return {
    weight: entry.weightKg === null ? EMPTY_QUANTITY_INPUT : toWeightInput(entry.weightKg, unit),
    date: getLocalDate(entry),
    time: lightFormat(toWallClockDate(entry), 'HH:mm'),
    note: entry.note ?? '',
  };
}

function isValidWeight(weightKg: number | null): weightKg is number {
  return weightKg !== null && weightKg >= MIN_WEIGHT_KG && weightKg <= MAX_WEIGHT_KG;
}

/**
 * A field that still shows its initial value yields the exact value of `initialEntry`: the form
 * displays neither the weight's second decimal nor the seconds and the time zone.
 */
export function createWeightEntrySchema(
  initialEntry: InitialWeightEntry,
  unit: WeightUnit,
  birthDate: string,
): z.ZodType<WeightEntry, z.ZodTypeDef, WeightEntryFormValues> {
  const initialValues = toWeightEntryFormValues(initialEntry, unit);
  const weightError = WEIGHT_ERRORS[unit];

  function resolveWeightKg(input: QuantityInput): number | null {
    const weightKg = parseWeightInput(input, unit);
    const isUnchanged = weightKg === parseWeightInput(initialValues.weight, unit);
    return isUnchanged ? initialEntry.weightKg : weightKg;
  }

  function isInitialTime(date: string, time: string): boolean {
    return date === initialValues.date && time === initialValues.time;
  }

  function isChangedToFuture(date: string): boolean {
    return date !== initialValues.date && date > toCalendarDate(new Date());
  }

  function resolveTime(date: string, time: string): ReadingTime {
    if (!isInitialTime(date, time)) return toReadingTime(parseISO(`${date}T${time}`));
    return { takenAt: initialEntry.takenAt, utcOffsetMinutes: initialEntry.utcOffsetMinutes };
  }

  return z
    .object({
      weight: z
        .custom<QuantityInput>()
        .transform(resolveWeightKg)
        .refine(isValidWeight, weightError),
      date: z
        .string()
        .refine((date) => date >= birthDate, 'That’s before this person was born.')
        .refine((date) => !isChangedToFuture(date), 'Choose today or an earlier date.'),
      time: z.string(),
      note: noteSchema,
    })
    .refine(
      ({ date, time }) =>
        isInitialTime(date, time) ||
        isChangedToFuture(date) ||
        parseISO(`${date}T${time}`) <= new Date(),
      { path: ['time'], message: 'Choose a time that has passed.' },
    )
    .transform(({ weight, date, time, note }) => ({
      weightKg: weight,
      ...resolveTime(date, time),
      note,
    }));
}
