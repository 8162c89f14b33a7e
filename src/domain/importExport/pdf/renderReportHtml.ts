import { formatCalendarDate } from '@/domain/time/dateFormatting';
import { formatCount } from '@/domain/units/numberFormatting';

import { formatDateRange } from '../dateRanges';
import { escapeHtml } from './escapeHtml';
import { renderChart } from './renderChart';
import { renderMeasurementTable } from './renderMeasurementTable';
import { renderSummary } from './renderSummary';
import type { ReportData } from './ReportData';
import { REPORT_STYLES } from './reportStyles';

function renderHeader({
  profile,
  measurements,
  weightSeries,
  formatter,
  today,
}: ReportData): string {
  const profileDetails = [
    profile.sex === 'male' ? 'Male' : 'Female',
    `Born ${formatCalendarDate(profile.birthDate)}`,
    formatter.formatHeight(profile.heightCm),
  ];
  return `<header>
    <div>
      <p class="brand">Kinscale weight report</p>
      <h1>${escapeHtml(profile.name)}</h1>
      <p>${profileDetails.join(' · ')}</p>
    </div>
    <div class="period">
      <b>${formatDateRange(weightSeries.range)}</b>
      <p>${formatCount(measurements.length, 'measurement')} · Created ${formatCalendarDate(today)}</p>
    </div>
  </header>`;
}

/** Returns a self-contained document: it loads no font, image or script. */
export function renderReportHtml(report: ReportData): string {
  return `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Kinscale weight report for ${escapeHtml(report.profile.name)}</title>
    <style>${REPORT_STYLES}</style>
  </head>
  <body>
    ${renderHeader(report)}
    ${renderChart(report)}
    ${renderSummary(report)}
    ${renderMeasurementTable(report)}
  </body>
</html>`;
}
