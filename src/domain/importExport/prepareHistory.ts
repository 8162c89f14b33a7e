import { millisecondsInDay } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';

import { toReadingTime, type ReadingTime } from '@/domain/time/localTime';
import type { ProfileInput } from '@/types/profile';

import type { HeaderReport, HistoryRow, ParsedHistory, RowTime, SkippedRow } from './HistoryRow';
import { forEachInSteps, type Steps } from './steps';

export interface TimedRow extends ReadingTime {
  row: HistoryRow;
}

/** The rows of one person in a file. */
export interface FilePerson {
  key: string;
  name: string | null;
  heightCm: number | null;
  /** Set if the file holds everything that creating a profile needs. */
  profile: ProfileInput | null;
  rows: TimedRow[];
}

export interface PreparedHistory {
  status: 'prepared';
  /** The person with the most rows first. */
  people: FilePerson[];
  /** In file order. */
  skippedRows: SkippedRow[];
  headerReport: HeaderReport;
}

/** Where the file states no UTC offset, uses the phone's offset on the row's own date. */
function resolveRowTime(time: RowTime): ReadingTime {
  if ('localDate' in time) return toReadingTime(parseISO(time.localDate));
  if ('localTime' in time) return toReadingTime(parseISO(time.localTime));
  const { takenAt, utcOffsetMinutes } = toReadingTime(new Date(time.utcInstant));
  return { takenAt, utcOffsetMinutes: time.utcOffsetMinutes ?? utcOffsetMinutes };
}

export function normalizeName(name: string | null): string | undefined {
  return name?.toLowerCase().replace(/\s+/g, ' ');
}

function createPerson({ memberName, heightCm, kinscaleValues }: HistoryRow): FilePerson {
  const profile = kinscaleValues?.profile ?? null;
  // Two profiles of one family can have the same name.
  const key = [normalizeName(memberName), heightCm, profile?.birthDate].join('|');
  return { key, name: memberName, heightCm, profile, rows: [] };
}

/** Groups the rows by person. Skips future rows, which would displace the latest weight. */
export function* prepareHistory(history: ParsedHistory, now: Date): Steps<PreparedHistory> {
  // The margin allows for a file from a time zone that is ahead of the phone's.
  const latestTakenAt = new Date(now.getTime() + millisecondsInDay).toISOString();
  const peopleByKey = new Map<string, FilePerson>();
  const skippedRows = [...history.skippedRows];

  yield* forEachInSteps(history.rows, (row) => {
    const { takenAt, utcOffsetMinutes } = resolveRowTime(row);
    if (takenAt > latestTakenAt) {
      skippedRows.push({ lineNumber: row.lineNumber, reason: 'future_date' });
      return;
    }
    const newPerson = createPerson(row);
    const person = peopleByKey.get(newPerson.key) ?? newPerson;
    peopleByKey.set(person.key, person);
    // The server requires whole minutes, which a few historical offsets are not.
    person.rows.push({ row, takenAt, utcOffsetMinutes: Math.round(utcOffsetMinutes) });
  });

  return {
    status: 'prepared',
    people: [...peopleByKey.values()].sort((a, b) => b.rows.length - a.rows.length),
    skippedRows: skippedRows.sort((a, b) => a.lineNumber - b.lineNumber),
    headerReport: history.headerReport,
  };
}
