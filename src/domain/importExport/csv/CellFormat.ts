import type { DateOrder, StoneNotation } from '../HistoryRow';
import type { Unit } from './quantities';

/** How to read the cells that are ambiguous in isolation. Inferred from the file, or asked. */
export interface CellFormat {
  defaultUnit: Unit | null;
  stoneNotation: StoneNotation;
  dateOrder: DateOrder | null;
}
