import { foldText } from './foldText';
import { parseUnit, type Unit } from './quantities';

/** Header names as `parseHeader` returns them. If a file has several, the earliest alias wins. */
// prettier-ignore
const COLUMN_ALIASES = {
  date: [
    'datetime', 'dateandtime', 'datumuhrzeit', 'datumunduhrzeit', 'dateheure', 'dateetheure',
    'timeofmeasurement', 'measuredat', 'takenat', 'recordedat', 'date', 'measurementdate',
    'dateofmeasurement', 'weighdate', 'entrydate', 'logdate', 'datum', 'datedepesee', 'datedelapesee',
    'fecha', 'data',
    // After `date`: beside it, Google Forms' timestamp is the time of submission.
    'timestamp', 'zeitstempel', 'horodateur',
    'day', 'tag', 'jour', 'weekof', 'weekcommencing', 'weekending', 'measurementtime', 'time',
  ],
  time: ['time', 'timeofday', 'measurementtime', 'uhrzeit', 'zeit', 'heure', 'hora'],
  timeZone: ['timezone', 'utcoffset'],
  weight: [
    'weight', 'bodyweight', 'bodymass', 'currentweight', 'actualweight', 'myweight', 'wt', 'gewicht',
    'korpergewicht', 'aktuellesgewicht', 'poids', 'poidsactuel', 'peso',
  ],
  unit: ['unit', 'units', 'weightunit', 'einheit', 'unite'],
  fat: [
    'bodyfat', 'fat', 'bf', 'fatrate', 'bodyfatrate', 'fatmass', 'bodyfatmass', 'korperfett',
    'korperfettanteil', 'kfa', 'fett', 'fettanteil', 'fettmasse', 'massegrasse', 'graisse',
    'tauxdegraisse',
  ],
  water: [
    'bodywater', 'water', 'bodywaterrate', 'hydration', 'watermass', 'korperwasser', 'wasser',
    'wasseranteil', 'eau', 'massehydrique', 'hydratation',
  ],
  bone: ['bonemass', 'bone', 'boneweight', 'knochenmasse', 'knochen', 'masseosseuse'],
  // A plain "muscle" column holds a vendor's total muscle, which is another quantity.
  skeletalMuscle: [
    'skeletalmuscle', 'skeletalmusclemass', 'skelettmuskel', 'skelettmuskelmasse', 'musclesquelettique',
  ],
  note: [
    'note', 'notes', 'comment', 'comments', 'remark', 'remarks', 'log', 'notiz', 'notizen', 'kommentar',
    'kommentare', 'bemerkung', 'bemerkungen', 'commentaire', 'commentaires', 'remarque', 'remarques',
  ],
  member: [
    'profile', 'familymembers', 'familymember', 'member', 'person', 'user', 'username', 'firstname',
    'vorname', 'prenom', 'name', 'nom', 'personne', 'who', 'wer', 'qui',
  ],
} as const;

export type ColumnRole = keyof typeof COLUMN_ALIASES;

export interface Column {
  index: number;
  /** As written in the file. */
  header: string;
  /** Lowercase, without diacritics, spaces, punctuation and unit. */
  name: string;
  unit: Unit | null;
}

/** The symbols for a difference are words, so that "Δ Weight" is not a weight column. */
const HEADER_WORD = /[%δ∆±]|\+\/?-|[a-z0-9]+/g;
/** As in "Weight in kg" and "Poids en kg". */
const UNIT_PREPOSITIONS = ['in', 'en'];

/** "Body Fat(%)", "BODY_FAT %" and "bodyFatPct" all have the name `bodyfat` and the unit `%`. */
export function parseHeader(header: string): Pick<Column, 'name' | 'unit'> {
  const spacedHeader = foldText(header.replace(/([a-z])([A-Z])/g, '$1 $2'));
  const words: string[] = spacedHeader.match(HEADER_WORD) ?? [];
  return {
    name: words
      .filter((word) => !UNIT_PREPOSITIONS.includes(word) && parseUnit(word) === null)
      .join(''),
    unit: words.map(parseUnit).find((unit) => unit !== null) ?? null,
  };
}

/** Returns the columns that have an alias of `role`, in the order of the aliases. */
export function findColumns(columns: Column[], role: ColumnRole): Column[] {
  return COLUMN_ALIASES[role].flatMap((alias) => columns.filter(({ name }) => name === alias));
}
