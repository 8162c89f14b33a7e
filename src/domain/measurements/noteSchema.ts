import { z } from 'zod/v3';

import { countCodePoints } from '@/domain/text/countCodePoints';
import { formatCount } from '@/domain/units/numberFormatting';

export const MAX_NOTE_LENGTH = 1000;

/** Parses blank text as null. */
export const noteSchema = z
  .string()
  .trim()
  .transform((note) => (note === '' ? null : note))
  .refine(
    (note) => note === null || countCodePoints(note) <= MAX_NOTE_LENGTH,
    `Use at most ${formatCount(MAX_NOTE_LENGTH, 'character')}.`,
  );
