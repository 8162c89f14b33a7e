import { METRIC_BASIS_LABELS, METRICS } from '@/constants/metrics';
import { BAND_ARROWS } from '@/domain/measurements/bandScale';
import { formatCalendarDate, formatClockTime } from '@/domain/time/dateFormatting';
import { getLocalDate, toWallClockDate } from '@/domain/time/localTime';
import type { Measurement, MetricKey } from '@/types/measurement';

import { getMeasurementBand } from './bands';
import { escapeHtml } from './escapeHtml';
import type { ReportData } from './ReportData';

const TABLE_KEYS: readonly MetricKey[] = ['weightKg', 'bmi', 'fatPct', 'musclePct', 'waterPct'];

function renderHeaderCell(key: MetricKey): string {
  const { label, basis } = METRICS[key];
  return `<th>${label}<br><small>${METRIC_BASIS_LABELS[basis]}</small></th>`;
}

function renderValueCell(key: MetricKey, measurement: Measurement, report: ReportData): string {
  const level = getMeasurementBand(key, measurement, report.profile)?.level ?? 'normal';
  const text = report.formatter.formatMetric(key, measurement[key]);
  return `<td class="${level}">${BAND_ARROWS[level]}${text}</td>`;
}

/** Omits each column that no measurement has a value for. */
export function renderMeasurementTable(report: ReportData): string {
  const { measurements, uses24HourClock } = report;
  const keys = TABLE_KEYS.filter((key) => measurements.some((row) => row[key] !== null));
  const hasNotes = measurements.some(({ note }) => note);
  const rows = measurements.map(
    (measurement) => `<tr>
      <th>${formatCalendarDate(getLocalDate(measurement))}</th>
      <td>${formatClockTime(toWallClockDate(measurement), uses24HourClock)}</td>
      ${keys.map((key) => renderValueCell(key, measurement, report)).join('')}
      ${hasNotes ? `<td class="note">${escapeHtml(measurement.note ?? '')}</td>` : ''}
    </tr>`,
  );

  return `<section>
    <h2>Measurements
      <span class="legend">
        <span class="high">${BAND_ARROWS.high}above</span> or
        <span class="low">${BAND_ARROWS.low}below</span> the normal range
      </span>
    </h2>
    <table>
      <thead><tr>
        <th>Date</th><th>Time</th>${keys.map(renderHeaderCell).join('')}
        ${hasNotes ? '<th class="note">Note</th>' : ''}
      </tr></thead>
      <tbody>${rows.join('')}</tbody>
    </table>
  </section>`;
}
