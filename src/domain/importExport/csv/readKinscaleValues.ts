import { z } from 'zod/v3';

import { METRICS } from '@/constants/metrics';
import { MAX_HEIGHT_CM, MAX_NAME_LENGTH, MIN_HEIGHT_CM } from '@/domain/profiles/profileForm';
import { countCodePoints } from '@/domain/text/countCodePoints';
import type { IndexKey } from '@/types/measurement';
import type { ProfileInput } from '@/types/profile';

import type { DateOrder, KinscaleValues } from '../HistoryRow';
import { getCell, getRawCell, UnreadableRowError, validateText } from './cells';
import { removeFormulaGuard } from './formulaGuard';
import type { KinscaleColumns } from './mapColumns';
import { expandNumericDate } from './numericDates';
import { parseCalendarDate } from './parseCalendarDate';
import { parseQuantity, removeThousandsSeparator } from './quantities';
import type { CsvRecord } from './readRecords';

// These limits and the schema below are those of the server.
const MAX_QUANTITY = 100_000;
const MAX_SCALE_ID_LENGTH = 100;

const profileSchema = z.object({
  name: z.string().refine((name) => name !== '' && countCodePoints(name) <= MAX_NAME_LENGTH),
  sex: z.enum(['male', 'female']),
  birthDate: z.string().refine((date) => date >= '1900' && date < '2101'),
  heightCm: z.number().min(MIN_HEIGHT_CM).max(MAX_HEIGHT_CM),
  activity: z.enum(['low', 'normal', 'athlete']),
  photoThumb: z.null(),
});

type NumericField = IndexKey | 'impedanceOhm';

function readNumber(record: CsvRecord, columns: KinscaleColumns, key: NumericField): number | null {
  const text = getCell(record, columns[key]);
  if (text === '') return null;
  const unit = key === 'impedanceOhm' ? 'ohm' : METRICS[key].unit;
  const canReachThousand = unit === 'ohm' || unit === 'kcal';
  const quantity = parseQuantity(canReachThousand ? removeThousandsSeparator(text) : text);
  if (quantity === null || quantity.value > (unit === '%' ? 100 : MAX_QUANTITY)) {
    throw new UnreadableRowError('invalid_value', record, columns[key]);
  }
  return quantity.value;
}

/** A spreadsheet can save 1955 as "55", which must not become a birth after the measurement. */
function readBirthDate(
  record: CsvRecord,
  columns: KinscaleColumns,
  dateOrder: DateOrder | null,
): string | null {
  const text = expandNumericDate(getCell(record, columns.birthDate));
  const birthDate = parseCalendarDate(text, dateOrder);
  if (birthDate === null || /\d{4}/.test(text)) return birthDate;
  const rowDate = parseCalendarDate(expandNumericDate(getCell(record, columns.date)), dateOrder);
  return rowDate !== null && birthDate > rowDate ? birthDate.replace(/^20/, '19') : birthDate;
}

function readProfile(
  record: CsvRecord,
  columns: KinscaleColumns,
  dateOrder: DateOrder | null,
): ProfileInput | null {
  const result = profileSchema.safeParse({
    name: removeFormulaGuard(getRawCell(record, columns.name)),
    sex: getCell(record, columns.sex).toLowerCase(),
    birthDate: readBirthDate(record, columns, dateOrder),
    heightCm: parseQuantity(getCell(record, columns.heightCm))?.value,
    activity: getCell(record, columns.activity).toLowerCase(),
    photoThumb: null,
  });
  return result.data ?? null;
}

/** Reads every value exactly as it was exported: nothing is derived, and zero stays zero. */
export function readKinscaleValues(
  record: CsvRecord,
  columns: KinscaleColumns,
  dateOrder: DateOrder | null,
): KinscaleValues {
  const readValue = (key: NumericField): number | null => readNumber(record, columns, key);
  const scaleId = removeFormulaGuard(getCell(record, columns.scaleId));
  return {
    measurement: {
      bmi: readValue('bmi'),
      fatPct: readValue('fatPct'),
      musclePct: readValue('musclePct'),
      waterPct: readValue('waterPct'),
      boneKg: readValue('boneKg'),
      visceralFat: readValue('visceralFat'),
      bmrKcal: readValue('bmrKcal'),
      proteinPct: readValue('proteinPct'),
      subcutaneousFatPct: readValue('subcutaneousFatPct'),
      metabolicAge: readValue('metabolicAge'),
      fatMassKg: readValue('fatMassKg'),
      muscleKg: readValue('muscleKg'),
      waterKg: readValue('waterKg'),
      leanMassKg: readValue('leanMassKg'),
      proteinKg: readValue('proteinKg'),
      impedanceOhm: readValue('impedanceOhm'),
      scaleId: validateText(scaleId, MAX_SCALE_ID_LENGTH, record, columns.scaleId),
    },
    profile: readProfile(record, columns, dateOrder),
  };
}
