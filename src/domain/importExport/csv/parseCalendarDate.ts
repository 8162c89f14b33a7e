import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import type { DateOrder } from '../HistoryRow';
import { foldText } from './foldText';

/** English, German and French, as `foldText` returns them. Excel abbreviates März as Mrz. */
const MONTH_NAMES = [
  ['january', 'janvier'],
  ['february', 'fevrier'],
  ['march', 'marz', 'mrz', 'mars'],
  ['april', 'avril'],
  ['may', 'mai'],
  ['june', 'juni', 'juin'],
  ['july', 'juli', 'juillet'],
  ['august', 'aout'],
  ['september', 'septembre'],
  ['october', 'oktober', 'octobre'],
  ['november', 'novembre'],
  ['december', 'dezember', 'decembre'],
];
/** Two-digit years from this one on are in the 20th century. */
const CENTURY_PIVOT = 70;

const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
/** In "mar. 14/01", mar is a French weekday and not the month of 14 March 2001. */
const WEEKDAY_WITHOUT_YEAR = /^[a-z]+[\s.,]+\d+\/\d+$/;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th|er)( of)?\b/;
const WORD = /^[a-z]+$/;
const FIELD_SEPARATOR = /[\s,./()-]+/;

type DateFields = [string, string, string];

/** Removes a leading or trailing word from four fields, which covers weekdays in any language. */
function removeWeekday(fields: string[]): string[] {
  if (fields.length !== 4) return fields;
  if (WORD.test(fields[3] ?? '')) return fields.slice(0, 3);
  return WORD.test(fields[0] ?? '') ? fields.slice(1) : fields;
}

/** Returns the three fields of a date in the order of `text`, or null if it has another count. */
export function splitDateFields(text: string): DateFields | null {
  const foldedText = foldText(text);
  if (WEEKDAY_WITHOUT_YEAR.test(foldedText)) return null;
  const fields = removeWeekday(
    foldedText
      .replace(COMPACT_DATE, '$1-$2-$3')
      .replace(ORDINAL_SUFFIX, '$1')
      .split(FIELD_SEPARATOR)
      .filter((field) => field !== ''),
  );
  return fields.length === 3 ? (fields as DateFields) : null;
}

/** Returns the order that a leading four-digit year or a month name implies. */
export function getImpliedOrder([first, second]: DateFields): DateOrder | null {
  if (/^\d{4}$/.test(first)) return 'ymd';
  if (/^[a-z]/.test(first)) return 'mdy';
  return /^[a-z]/.test(second) ? 'dmy' : null;
}

function parseYear(field: string): number {
  if (!/^(\d{2}|[1-9]\d{3})$/.test(field)) return NaN;
  const year = Number(field);
  if (field.length === 4) return year;
  return year + (year < CENTURY_PIVOT ? 2000 : 1900);
}

function parseMonth(field: string): number {
  if (/^\d{1,2}$/.test(field)) return Number(field);
  const matchesField = (names: string[]): boolean => names.some((name) => name.startsWith(field));
  const isUnique = field.length >= 3 && MONTH_NAMES.filter(matchesField).length === 1;
  return isUnique ? MONTH_NAMES.findIndex(matchesField) + 1 : NaN;
}

/** Returns `yyyy-MM-dd`, or null if `fields` are no valid date in `order`. */
export function joinDateFields(fields: DateFields, order: DateOrder): string | null {
  const getField = (symbol: 'y' | 'm' | 'd'): string => fields[order.indexOf(symbol)] ?? '';
  const year = parseYear(getField('y'));
  const month = parseMonth(getField('m'));
  const day = /^\d{1,2}$/.test(getField('d')) ? Number(getField('d')) : NaN;
  const isValid =
    month >= 1 && month <= 12 && day >= 1 && day <= getDaysInMonth(new Date(year, month - 1));
  if (!isValid) return null;
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/**
 * Parses a date such as "2024.02.28", "28/2/24" or "Wed, February 28th, 2024" to `yyyy-MM-dd`.
 * `Date.parse` is no alternative: Hermes parses ISO 8601 only.
 */
export function parseCalendarDate(text: string, defaultOrder: DateOrder | null): string | null {
  const fields = splitDateFields(text);
  const order = fields && (getImpliedOrder(fields) ?? defaultOrder);
  return fields && order && joinDateFields(fields, order);
}
