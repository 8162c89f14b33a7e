import { z } from 'zod';

import { countCodePoints } from '@/domain/text/countCodePoints';
import { formatCount } from '@/domain/units/numberFormatting';

const MAX_NOTE_LENGTH = 1000;

/** Parses blank text as null. */
export const noteSchema = z
  .string()
  .trim()
  .refine(
    (note) => countCodePoints(note) <= MAX_NOTE_LENGTH,
    `Use at most ${formatCount(MAX_NOTE_LENGTH, 'character')}.`,
  )
  .transform((note) => (note === '' ? null : note));
