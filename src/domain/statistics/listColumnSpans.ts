import type { BandLevel } from '@/domain/bodyComposition/getBand';
import { BAND_ARROWS } from '@/domain/measurements/bandScale';
import type { MetricKey } from '@/types/measurement';

import type { ReportRow } from './reportRows';

interface ColumnSpan {
  level: BandLevel;
  text: string;
}

/** Returns the text of one column, a line per row. Adjacent lines of one level share a span. */
export function listColumnSpans(rows: readonly ReportRow[], metricKey: MetricKey): ColumnSpan[] {
  const spans: ColumnSpan[] = [];
  for (const row of rows) {
    const { level, text } = row.cells[metricKey];
    const line = BAND_ARROWS[level] + text;
    const lastSpan = spans.at(-1);
    if (lastSpan) lastSpan.text += '\n';
    if (lastSpan?.level === level) lastSpan.text += line;
    else spans.push({ level, text: line });
  }
  return spans;
}
