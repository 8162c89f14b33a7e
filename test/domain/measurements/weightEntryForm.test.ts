import {
  createWeightEntrySchema,
  toWeightEntryFormValues,
  type WeightEntryFormValues,
} from '@/domain/measurements/weightEntryForm';
import { toReadingTime } from '@/domain/time/localTime';
import type { WeightUnit } from '@/types/preferences';

const NOW = new Date(2026, 4, 4, 7, 10, 33);
const INITIAL_ENTRY = { id: 'id', weightKg: 68.04, note: null, ...toReadingTime(NOW) };

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

function parseForm(changes: Partial<WeightEntryFormValues>, unit: WeightUnit = 'kg') {
  const schema = createWeightEntrySchema(INITIAL_ENTRY, unit, '1990-01-15');
  return schema.safeParse({ ...toWeightEntryFormValues(INITIAL_ENTRY, unit), ...changes });
}

function listInvalidFields(changes: Partial<WeightEntryFormValues>) {
  return parseForm(changes).error?.issues.map(({ path }) => path[0]);
}

it.each(['kg', 'lb', 'st'] as const)('keeps an untouched weight and time exact in %s', (unit) => {
  expect(parseForm({}, unit).data).toMatchObject({ weightKg: 68.04, takenAt: NOW.toISOString() });
});

it.each([
  ['kg', '3', ''],
  ['kg', '250', ''],
  ['lb', '6.7', ''],
  ['lb', '551.1', ''],
  ['st', '0', '6.7'],
  ['st', '39', '5.1'],
] as const)('accepts the limit that its error names: %s %s %s', (unit, major, minor) => {
  expect(parseForm({ weight: { major, minor } }, unit).success).toBe(true);
});

it.each(['', 'abc', '2.9', '250.1'])('refuses the weight "%s"', (major) => {
  expect(listInvalidFields({ weight: { major, minor: '' } })).toEqual(['weight']);
});

it('reads a changed date and time in the time zone of the phone', () => {
  expect(parseForm({ date: '2026-05-03', time: '21:05' }).data).toMatchObject(
    toReadingTime(new Date(2026, 4, 3, 21, 5)),
  );
});

it('refuses a future date', () => {
  expect(listInvalidFields({ date: '2026-05-05' })).toEqual(['date']);
});

it('refuses a date before the birth date', () => {
  expect(listInvalidFields({ date: '1990-01-14' })).toEqual(['date']);
});

it('refuses a later time today', () => {
  expect(listInvalidFields({ time: '07:11' })).toEqual(['time']);
});

it('reports an invalid weight and a future time together', () => {
  expect(listInvalidFields({ weight: { major: '', minor: '' }, time: '07:11' })).toEqual([
    'weight',
    'time',
  ]);
});

it('stores a blank note as null', () => {
  expect(parseForm({ note: ' \n' }).data.note).toBeNull();
});

it('refuses a note that is longer than the server accepts', () => {
  expect(listInvalidFields({ note: 'a'.repeat(1001) })).toEqual(['note']);
});
