import { z } from 'zod';

const MIN_TIMESTAMP_MS = Date.UTC(1970, 0, 1);
const END_TIMESTAMP_MS = Date.UTC(2101, 0, 1);
const YEAR_RANGE_MESSAGE = 'Must be in the years 1970 to 2100';

function isInYearRange(isoText: string): boolean {
  const timestampMs = Date.parse(isoText);
  return timestampMs >= MIN_TIMESTAMP_MS && timestampMs < END_TIMESTAMP_MS;
}

/** Text that PostgreSQL stores unchanged. Lengths count code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .min(minLength)
    .max(maxLength)
    .refine((text) => minLength === 0 || text.trim() !== '', 'Must not be blank')
    .refine(
      (text) => text.isWellFormed() && !text.includes('\0'),
      'Must not contain U+0000 or a lone surrogate',
    );
}

export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** Accepts any UTC offset and normalizes to UTC with milliseconds. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isInYearRange, { error: YEAR_RANGE_MESSAGE, abort: true })
  .overwrite((isoText) => new Date(isoText).toISOString());

export const dateSchema = z.iso.date({ abort: true }).refine(isInYearRange, YEAR_RANGE_MESSAGE);

export const revisionSchema = z
  .int()
  .min(0)
  .meta({ description: "The value of the account's revision counter at the row's last write." });

export const baseRevisionSchema = z.int().min(0).optional().meta({
  description:
    'The revision that the write is based on, 0 for a new row. If the stored row has another revision, the status is 412. Omit it to write unconditionally.',
});
