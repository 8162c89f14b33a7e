import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import type { DateOrder, RowTime } from '../HistoryRow';
import { getCell, UnreadableRowError } from './cells';
import type { ColumnMap } from './mapColumns';
import { expandNumericDate, formatEpochMs } from './numericDates';
import { parseCalendarDate } from './parseCalendarDate';
import { parseTimeOfDay, parseUtcOffset, splitDateTime } from './parseTimeOfDay';
import type { CsvRecord } from './readRecords';

// The server accepts the years 1970 to 2100; a day's margin covers every time zone.
const MIN_DATE = '1970-01-02';
const MAX_DATE = '2100-12-30';

function readZoneOffset(record: CsvRecord, { timeZone }: ColumnMap): number | null {
  const text = getCell(record, timeZone);
  const offset = parseUtcOffset(text);
  if (text !== '' && offset === null)
    throw new UnreadableRowError('invalid_value', record, timeZone);
  return offset;
}

function readMillisecond(record: CsvRecord, { kinscale }: ColumnMap): number {
  const text = getCell(record, kinscale?.millisecond);
  if (/^\d{0,3}([.,]0+)?$/.test(text)) return Number(text.replace(',', '.'));
  throw new UnreadableRowError('invalid_value', record, kinscale?.millisecond);
}

export function readRowTime(
  record: CsvRecord,
  columns: ColumnMap,
  dateOrder: DateOrder | null,
): RowTime {
  const dateCell = getCell(record, columns.date);
  if (dateCell === '') throw new UnreadableRowError('missing_date', record);
  const { dateText, timeText } = splitDateTime(expandNumericDate(dateCell));
  const date = parseCalendarDate(dateText, dateOrder);
  if (date === null) throw new UnreadableRowError('invalid_date', record, columns.date);
  if (date < MIN_DATE || date > MAX_DATE) {
    throw new UnreadableRowError('date_out_of_range', record, columns.date);
  }

  const timeCell = getCell(record, columns.time);
  if (timeCell === '' && timeText === '') return { localDate: date };
  // A spreadsheet can save a time with a date before it.
  const time = parseTimeOfDay(splitDateTime(timeCell).timeText || timeCell || timeText);
  if (time === null) {
    throw new UnreadableRowError('invalid_time', record, timeCell ? columns.time : columns.date);
  }

  const writtenMs = Date.parse(date) + time.secondOfDay * millisecondsInSecond;
  const zoneOffset = readZoneOffset(record, columns);
  const writtenOffset = time.utcOffsetMinutes ?? zoneOffset;
  if (writtenOffset === null) return { localTime: formatEpochMs(writtenMs) };

  const epochMs =
    writtenMs - writtenOffset * millisecondsInMinute + readMillisecond(record, columns);
  return {
    utcInstant: new Date(epochMs).toISOString().replace('.000Z', 'Z'),
    // Apps write UTC timestamps for users anywhere, so a suffix of zero identifies no time zone.
    utcOffsetMinutes: zoneOffset ?? (writtenOffset === 0 ? null : writtenOffset),
  };
}
