import fc from 'fast-check';
import type { JsonSchema } from './openApiFields.js';

const EDGE_CASE_STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  "'$1 $$ $id \\",
  '\r\nBcc: a@example.com',
];

const STRINGS_BY_FORMAT: Record<string, string[]> = {
  date: ['0000-01-01', '1900-01-01', '1970-01-01', '2026-02-30', '2100-12-31', '9999-12-31'],
  'date-time': [
    '0000-01-01T00:00:00Z',
    '1970-01-01T00:00:00+23:59',
    '2016-12-31T23:59:60Z',
    `2026-03-01T07:30:00.${'9'.repeat(200)}Z`,
    '2100-12-31T23:59:59.999Z',
    '9999-12-31T23:59:59-23:59',
    '+275760-09-13T00:00:00Z',
    'infinity',
  ],
  email: ["'$1`{}@example.com", '.@a', `${'a'.repeat(240)}@example.com`, 'a@b.example,c@d.example'],
  uuid: ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF'],
};

/** JSON that `JSON.stringify` cannot produce. */
const EDGE_CASE_JSON_TEXTS = [
  '1e999',
  '-1e999',
  '-0',
  '9223372036854775808',
  '{"__proto__":{"isOwner":true},"toString":null,"length":1e9}',
  `${'['.repeat(10_000)}${']'.repeat(10_000)}`,
  `${'{"a":'.repeat(4000)}0${'}'.repeat(4000)}`,
];

/** Returns values on both sides of each constraint of `schema`. */
function listBoundaryValues(schema: JsonSchema) {
  const { minimum, maximum, maxLength, maxItems, format = '' } = schema;
  const values: unknown[] = [undefined, null, ...(STRINGS_BY_FORMAT[format] ?? [])];
  if (minimum !== undefined) values.push(minimum - 1, minimum, minimum + Number.MIN_VALUE);
  if (maximum !== undefined) values.push(maximum - 0.5, maximum, maximum + 1);
  if (maxLength) {
    values.push('A'.repeat(maxLength), '🏃'.repeat(maxLength), 'A'.repeat(maxLength + 1));
  }
  if (maxItems) values.push([], Array(maxItems).fill({}), Array(maxItems + 1).fill({}));
  for (const option of schema.enum ?? []) values.push(option, option.toUpperCase());
  return values;
}

/** Generates the JSON text of a value for `schema`; `undefined` omits the field. */
export function createJsonTextArbitrary(schema: JsonSchema): fc.Arbitrary<string | undefined> {
  const valueArbitrary = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...listBoundaryValues(schema)) },
    { weight: 2, arbitrary: fc.constantFrom(...EDGE_CASE_STRINGS) },
    fc.string({ unit: 'binary' }),
    fc.oneof(fc.double(), fc.maxSafeInteger()),
    fc.jsonValue(),
  );
  return fc.oneof(
    { weight: 6, arbitrary: valueArbitrary.map((value) => JSON.stringify(value)) },
    fc.constantFrom(...EDGE_CASE_JSON_TEXTS),
  );
}
