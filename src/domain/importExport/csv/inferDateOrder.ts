import type { DateOrder } from '../HistoryRow';
import { forEachInSteps, type Steps } from '../steps';
import { getCell } from './cells';
import type { Column } from './columnAliases';
import { getImpliedOrder, joinDateFields, splitDateFields } from './parseCalendarDate';
import { splitDateTime } from './parseTimeOfDay';
import type { CsvRecord } from './readRecords';

const DATE_ORDERS: readonly DateOrder[] = ['dmy', 'mdy', 'ymd'];

interface DateOrderEvidence {
  /** Empty if no date needs an order. Several candidates give different dates. */
  candidates: DateOrder[];
  /** A date on which the candidates disagree. */
  example: string;
}

/** Returns the orders that the all-numeric dates in `column` allow. */
export function* inferDateOrder(
  records: readonly CsvRecord[],
  column: Column,
): Steps<DateOrderEvidence> {
  const samples: ({ text: string } & Record<DateOrder, string | null>)[] = [];
  const firstFields = new Set<string>();
  const lastFields = new Set<string>();

  yield* forEachInSteps(records, (record) => {
    const text = splitDateTime(getCell(record, column)).dateText;
    const fields = splitDateFields(text);
    if (fields === null || getImpliedOrder(fields) !== null) return;
    const dmy = joinDateFields(fields, 'dmy');
    const mdy = joinDateFields(fields, 'mdy');
    const ymd = joinDateFields(fields, 'ymd');
    if ((dmy ?? mdy ?? ymd) === null) return;
    samples.push({ text, dmy, mdy, ymd });
    firstFields.add(fields[0]);
    lastFields.add(fields[2]);
  });

  // Most dd/MM/yy dates are valid as yy/MM/dd too, but a year varies less than a day does.
  const canStartWithYear = firstFields.size <= lastFields.size;
  const orders = DATE_ORDERS.filter((order) => order !== 'ymd' || canStartWithYear);
  const possibleOrders = orders.filter((order) => samples.some((sample) => sample[order]));
  const consistentOrders = possibleOrders.filter((order) =>
    samples.every((sample) => sample[order]),
  );
  const candidates = consistentOrders.length > 0 ? consistentOrders : possibleOrders;

  const ambiguousSample = samples.find(
    (sample) => new Set(candidates.map((order) => sample[order])).size > 1,
  );
  if (ambiguousSample === undefined) return { candidates: candidates.slice(0, 1), example: '' };
  return { candidates, example: ambiguousSample.text };
}
