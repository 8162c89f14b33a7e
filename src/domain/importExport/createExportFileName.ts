import type { DateRange } from '@/domain/statistics/periods';

/** Every ASCII character except letters and digits, which covers all that paths and URIs reserve. */
const UNSAFE_CHARACTERS = /[^a-zA-Z0-9\u00A1-\uFFFF]+/g;

/** Returns "Kinscale-Daniel-2026-03-01-to-2026-03-31.pdf". */
export function createExportFileName(
  subject: string,
  { firstDate, lastDate }: DateRange,
  extension: 'csv' | 'pdf',
): string {
  const dates = firstDate === lastDate ? firstDate : `${firstDate} to ${lastDate}`;
  const baseName = `Kinscale ${subject} ${dates}`.replace(UNSAFE_CHARACTERS, '-');
  return `${baseName}.${extension}`;
}
