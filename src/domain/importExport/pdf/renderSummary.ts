import { BASE_INDEX_KEYS, METRIC_BASIS_LABELS, METRICS } from '@/constants/metrics';
import { formatNormalRange } from '@/domain/measurements/formatNormalRange';
import { MISSING_VALUE_TEXT } from '@/domain/units/createUnitFormatter';
import type { MetricKey } from '@/types/measurement';

import { getMeasurementBand } from './bands';
import type { ReportData } from './ReportData';

const SUMMARY_KEYS: readonly MetricKey[] = ['weightKg', ...BASE_INDEX_KEYS];

function renderRow(key: MetricKey, { measurements, profile, formatter }: ReportData): string {
  const samples = measurements.flatMap((measurement) => {
    const value = measurement[key];
    return value === null ? [] : [{ measurement, value }];
  });
  const first = samples[0];
  const latest = samples.at(-1);
  if (first === undefined || latest === undefined) return '';

  const values = samples.map(({ value }) => value);
  const band = getMeasurementBand(key, latest.measurement, profile);
  const change = formatter.formatChange(key, first.value, latest.value);
  return `<tr>
    <th>${METRICS[key].label} <small>${METRIC_BASIS_LABELS[METRICS[key].basis]}</small></th>
    <td><b>${formatter.formatMetric(key, latest.value)}</b></td>
    <td>${band ? `<span class="badge ${band.level}">${band.level}</span>` : MISSING_VALUE_TEXT}</td>
    <td>${band ? formatNormalRange(key, band.range, formatter) : MISSING_VALUE_TEXT}</td>
    <td>${formatter.formatMetric(key, Math.min(...values))}</td>
    <td>${formatter.formatMetric(key, Math.max(...values))}</td>
    <td>${samples.length > 1 ? change : MISSING_VALUE_TEXT}</td>
  </tr>`;
}

export function renderSummary(report: ReportData): string {
  return `<section class="unbroken">
    <h2>Summary <span class="legend">Change is from the first measurement to the latest</span></h2>
    <table>
      <thead><tr>
        <th>Index</th><th>Latest</th><th>Band</th><th>Normal range</th>
        <th>Lowest</th><th>Highest</th><th>Change</th>
      </tr></thead>
      <tbody>${SUMMARY_KEYS.map((key) => renderRow(key, report)).join('')}</tbody>
    </table>
    <p class="footnote">
      <b>Estimates are not clinical measurements.</b> They come from a home scale’s foot-to-foot
      impedance or were imported from another app, and suit trends better than single readings.
      BMI bands follow the WHO for adults and the CDC’s BMI-for-age charts under 18; the app lists
      every source. Kinscale is not a medical device.
    </p>
  </section>`;
}
