import { parseUnit, type Unit } from './quantities';

/** Header names as `parseHeader` returns them. If a file has several, the earliest alias wins. */
// prettier-ignore
export const COLUMN_ALIASES = {
  date: [
    'datetime', 'dateandtime', 'timestamp', 'timeofmeasurement', 'measuredat', 'takenat', 'recordedat',
    'date', 'measurementdate', 'dateofmeasurement', 'weighdate', 'entrydate', 'logdate', 'datum', 'fecha',
    'data', 'day', 'measurementtime', 'time',
  ],
  time: ['time', 'timeofday', 'measurementtime', 'uhrzeit', 'zeit', 'heure', 'hora'],
  timeZone: ['timezone', 'utcoffset'],
  weight: ['weight', 'bodyweight', 'bodymass', 'gewicht', 'poids', 'peso'],
  unit: ['unit', 'units', 'weightunit'],
  fat: ['bodyfat', 'fat', 'fatrate', 'bodyfatrate', 'fatmass', 'bodyfatmass', 'körperfett'],
  water: ['bodywater', 'water', 'bodywaterrate', 'hydration', 'watermass'],
  bone: ['bonemass', 'bone', 'boneweight'],
  // A plain "muscle" column holds a vendor's total muscle, which is another quantity.
  skeletalMuscle: ['skeletalmuscle', 'skeletalmusclemass'],
  note: ['note', 'notes', 'comment', 'comments', 'remark', 'remarks', 'log', 'notiz', 'kommentar'],
  member: ['profile', 'familymembers', 'familymember', 'member', 'person', 'user', 'username', 'name'],
} as const;

export type ColumnRole = keyof typeof COLUMN_ALIASES;

export interface Column {
  index: number;
  /** As written in the file. */
  header: string;
  /** Lowercase, without spaces, punctuation and unit. */
  name: string;
  unit: Unit | null;
}

/** "Body Fat(%)", "BODY_FAT %" and "bodyFatPct" all have the name `bodyfat` and the unit `%`. */
export function parseHeader(header: string): Pick<Column, 'name' | 'unit'> {
  const spacedHeader = header.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();
  const words: string[] = spacedHeader.match(/%|[a-z0-9à-ÿ]+/g) ?? [];
  return {
    name: words.filter((word) => word !== 'in' && parseUnit(word) === null).join(''),
    unit: words.map(parseUnit).find((unit) => unit !== null) ?? null,
  };
}
