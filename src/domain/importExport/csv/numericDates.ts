import { millisecondsInSecond, secondsInDay } from 'date-fns/constants';

import { splitDateTime } from './parseTimeOfDay';

const UNIX_SECONDS = /^\d{9,10}([.,]\d+)?$/;
const UNIX_MILLISECONDS = /^\d{13}$/;
/** A spreadsheet's unformatted date: days since 1899-12-30, here from 1927 to 2064. */
const SERIAL_DATE = /^[1-5]\d{4}([.,]\d+)?$/;
const SERIAL_DATE_OF_UNIX_EPOCH = 25_569;

/** Returns `yyyy-MM-ddTHH:mm:ss` in UTC. */
export function formatEpochMs(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 'yyyy-MM-ddTHH:mm:ss'.length);
}

/** Converts a Unix timestamp or a serial date to ISO 8601. Returns any other `text` unchanged. */
export function expandNumericDate(text: string): string {
  const value = Number(text.replace(',', '.'));
  if (UNIX_SECONDS.test(text)) return `${formatEpochMs(value * millisecondsInSecond)}Z`;
  if (UNIX_MILLISECONDS.test(text)) return `${formatEpochMs(value)}Z`;
  if (!SERIAL_DATE.test(text)) return text;
  const epochSeconds = Math.round((value - SERIAL_DATE_OF_UNIX_EPOCH) * secondsInDay);
  const dateTime = formatEpochMs(epochSeconds * millisecondsInSecond);
  return Number.isInteger(value) ? splitDateTime(dateTime).dateText : dateTime;
}
