import type { HeaderReport } from '../HistoryRow';
import { findColumns, parseHeader, type Column, type ColumnRole } from './columnAliases';
import { findWeightColumns } from './findWeightColumns';
import { KINSCALE_FIELDS, KINSCALE_HEADERS, type KinscaleField } from './kinscaleHeaders';

/** A file can give a body component as a percentage, as a mass, or as both. */
export interface ComponentColumns {
  percentage?: Column;
  mass?: Column;
}

export type KinscaleColumns = Partial<Record<KinscaleField, Column>>;

export interface ColumnMap {
  date: Column;
  time?: Column;
  timeZone?: Column;
  weight: Column;
  /** The pounds beside a `weight` column in stone. */
  weightPounds?: Column;
  unit?: Column;
  fat: ComponentColumns;
  water: ComponentColumns;
  bone: ComponentColumns;
  skeletalMuscle: ComponentColumns;
  note?: Column;
  member?: Column;
  height?: Column;
  /** Null unless the file is a Kinscale export. */
  kinscale: KinscaleColumns | null;
  /** True for the formats that always hold kilograms and do not declare it. */
  isAlwaysKg: boolean;
  /** True if two columns claim to be the weight in the same unit. */
  isAmbiguous: boolean;
  headerReport: HeaderReport;
}

/** Without a unit, "Fat mass" and "Fettmasse" are masses, but "Masse grasse" is a percentage. */
function isMassColumn({ name, unit }: Column): boolean {
  return unit === null ? /masse?$|bone|knochen|osseuse/.test(name) : unit !== '%';
}

function findComponentColumns(columns: Column[], role: ColumnRole): ComponentColumns {
  const candidates = findColumns(columns, role);
  return {
    percentage: candidates.find((column) => !isMassColumn(column)),
    mass: candidates.find(isMassColumn),
  };
}

function findKinscaleColumns(columns: Column[]): KinscaleColumns | null {
  const kinscaleColumns: KinscaleColumns = {};
  for (const field of KINSCALE_FIELDS) {
    const { name, unit } = parseHeader(KINSCALE_HEADERS[field]);
    kinscaleColumns[field] = columns.find((column) => column.name === name && column.unit === unit);
  }
  return kinscaleColumns.scaleId && kinscaleColumns.timeZone ? kinscaleColumns : null;
}

function listUnitlessHeaders(columns: (Column | undefined)[]): string[] {
  return columns.flatMap((column) => (column?.unit === null ? [column.header] : []));
}

/** Returns null unless `headers` name a date and a weight. */
export function mapColumns(headers: readonly string[]): ColumnMap | null {
  const columns = headers.map((header, index) => ({
    index,
    header: header.trim(),
    ...parseHeader(header),
  }));
  const findByName = (name: string): Column | undefined =>
    columns.find((column) => column.name === name);

  const [date] = findColumns(columns, 'date');
  const weightColumns = findWeightColumns(columns);
  if (date === undefined || weightColumns === null) return null;
  const { weight, weightPounds, isAmbiguous } = weightColumns;

  const isZeppFile = findByName('fatrate') !== undefined;
  const isOpenScale2File = date.name === 'datetime' && ['lbm', 'lbw'].some(findByName);
  const isAlwaysKg = isZeppFile || isOpenScale2File;
  const kinscale = findKinscaleColumns(columns);
  const singleColumns = {
    date,
    time: findColumns(columns, 'time').find((column) => column !== date),
    timeZone: findColumns(columns, 'timeZone')[0],
    weight,
    weightPounds,
    unit: findColumns(columns, 'unit')[0],
    note: findColumns(columns, 'note')[0],
    member: findColumns(columns, 'member')[0],
    height: isZeppFile ? findByName('height') : undefined,
  };
  const components = {
    fat: findComponentColumns(columns, 'fat'),
    water: findComponentColumns(columns, 'water'),
    bone: findComponentColumns(columns, 'bone'),
    skeletalMuscle: findComponentColumns(columns, 'skeletalMuscle'),
  };
  const percentageColumns = Object.values(components).map(({ percentage }) => percentage);
  const massColumns = Object.values(components).map(({ mass }) => mass);
  const usedColumns = [
    ...Object.values(singleColumns),
    ...percentageColumns,
    ...massColumns,
    ...Object.values(kinscale ?? {}),
  ];

  return {
    ...singleColumns,
    ...components,
    kinscale,
    isAlwaysKg,
    isAmbiguous,
    headerReport: {
      ignored: columns
        .filter((column) => column.header !== '' && !usedColumns.includes(column))
        .map(({ header }) => header),
      readAsPercent: isAlwaysKg ? [] : listUnitlessHeaders(percentageColumns),
      readInWeightUnit: isAlwaysKg ? [] : listUnitlessHeaders(massColumns),
    },
  };
}
