import { createChartGeometry } from '@/domain/statistics/chartGeometry';
import { AVERAGE_LABELS } from '@/domain/statistics/chartText';

import type { ReportData } from './ReportData';

const VIEW_BOX = '0 0 700 170';
const PLOT = { left: 20, top: 8, right: 640, bottom: 146 };
const MAX_MARKER_COUNT = 62;

export function renderChart({ weightSeries, formatter, uses24HourClock }: ReportData): string {
  const chart = createChartGeometry(weightSeries, { plot: PLOT, formatter, uses24HourClock });
  const valueTicks = chart.valueTicks.map(
    ({ y, label }) => `<path class="grid" d="M${PLOT.left},${y}H${PLOT.right}"/>
      <text x="${PLOT.right + 10}" y="${y + 4}">${label}</text>`,
  );
  const timeTicks = chart.timeTicks.map(
    ({ x, label }) => `<text x="${x}" y="${PLOT.bottom + 18}" text-anchor="middle">${label}</text>`,
  );
  const markedPoints = chart.points.length <= MAX_MARKER_COUNT ? chart.points : [];
  const markers = markedPoints.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="2.5"/>`);
  const trendLegend = chart.trendPath ? '<i class="trend"></i>Trend' : '';

  return `<section class="unbroken">
    <h2>Weight (${formatter.weightUnit === 'st' ? 'st and lb' : formatter.weightUnit})
      <span class="legend"><i></i>${AVERAGE_LABELS[weightSeries.bucketSize]}${trendLegend}</span>
    </h2>
    <svg viewBox="${VIEW_BOX}" role="img" aria-label="Weight over the period">
      <path class="area" d="${chart.areaPath}"/>
      ${valueTicks.join('')}${timeTicks.join('')}
      <path class="trend" d="${chart.trendPath}"/>
      <path class="gap" d="${chart.gapPath}"/>
      <path class="line" d="${chart.linePath}"/>
      ${markers.join('')}
    </svg>
  </section>`;
}
