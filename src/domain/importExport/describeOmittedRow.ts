import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '@/domain/scale/frameRules';
import { toNonBreakingText } from '@/domain/text/toNonBreakingText';
import type { UnitFormatter } from '@/domain/units/createUnitFormatter';

import type { DuplicateRow } from './DuplicateIndex';
import type { SkippedRow } from './HistoryRow';

const MAX_QUOTED_LENGTH = 40;

export type OmittedRow = SkippedRow | DuplicateRow;

function quoteText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${text}”`;
}

/** Returns the sentence that tells the user why `row` is not imported. */
export function describeOmittedRow(row: OmittedRow, formatter: UnitFormatter): string {
  if ('originalLineNumber' in row) {
    const original =
      row.originalLineNumber === null ? 'a saved measurement' : `line ${row.originalLineNumber}`;
    return `Same minute and weight as ${original}.`;
  }

  const { header = '', text = '' } = row.cell ?? {};
  const formatLimit = (limitKg: number): string =>
    toNonBreakingText(formatter.formatWeight(limitKg));
  switch (row.reason) {
    case 'extra_cells':
      return 'More cells than headings. Put quotes around any value with a comma.';
    case 'missing_date':
      return 'The date is missing.';
    case 'invalid_date':
      return `${quoteText(text)} isn’t a valid date with a day, month and year.`;
    case 'invalid_time':
      return `${quoteText(text)} isn’t a time of day such as 07:30.`;
    case 'date_out_of_range':
      return `${quoteText(text)} is too far from today.`;
    case 'future_date':
      return 'The date is in the future.';
    case 'missing_weight':
      return 'The weight is missing.';
    case 'zero_weight':
      return 'The weight is zero.';
    case 'ambiguous_pounds':
      return `${quoteText(text)} could end in 1 lb or 10 lb. Write it out, as in “12 st 10 lb”.`;
    case 'weight_out_of_range':
      return `${quoteText(text)} isn’t a weight from ${formatLimit(MIN_WEIGHT_KG)} to ${formatLimit(MAX_WEIGHT_KG)}.`;
    case 'invalid_value':
      return `${quoteText(text)} isn’t a valid value for ${header || 'its column'}.`;
    case 'text_too_long':
      return `The text under ${header} is too long.`;
  }
}
