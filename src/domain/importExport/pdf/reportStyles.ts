import { LIGHT_COLORS as colors } from '@/theme/colors';

import { PAGE_LAYOUT } from './pageLayout';

export const REPORT_STYLES = `
  @page {
    size: A4; margin: ${PAGE_LAYOUT.margin}pt;
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      font: 10px sans-serif; color: ${colors.textMuted};
    }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    font: 11px/1.4 Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif;
    color: ${colors.text}; -webkit-print-color-adjust: exact; print-color-adjust: exact;
  }
  header {
    display: flex; justify-content: space-between; align-items: flex-end; gap: 24px;
    padding-bottom: 12px; border-bottom: 2px solid ${colors.accent};
  }
  header p { font-size: 12px; color: ${colors.textSecondary}; }
  header .brand { font-weight: 700; color: ${colors.accent}; }
  header .period { flex: none; text-align: right; }
  header .period b { font-size: 14px; }
  h1 { font-size: 26px; letter-spacing: -0.5px; overflow-wrap: anywhere; }
  h2 {
    display: flex; justify-content: space-between; align-items: baseline;
    padding: 16px 0 6px; font-size: 14px; break-after: avoid;
  }
  small, .legend, .footnote { font-size: 10px; font-weight: 400; color: ${colors.textMuted}; }
  .footnote { padding-top: 8px; }
  .unbroken, tr { break-inside: avoid; }

  svg { display: block; width: 100%; fill: none; stroke-linecap: round; stroke-linejoin: round; }
  svg text { fill: ${colors.textMuted}; font-size: 10px; }
  svg circle { fill: ${colors.accent}; }
  svg .area { fill: ${colors.accentTint}; opacity: 0.6; }
  svg .grid { stroke: ${colors.border}; }
  svg .line { stroke: ${colors.accent}; stroke-width: 1.5; }
  svg .gap { stroke: ${colors.accent}; stroke-dasharray: 2 4; }
  svg .trend { stroke: ${colors.accent}; stroke-width: 5; opacity: 0.25; }
  .legend i {
    display: inline-block; width: 16px; height: 2px; margin: 0 5px 0 12px;
    vertical-align: middle; border-radius: 3px; background: ${colors.accent};
  }
  .legend i.trend { height: 5px; opacity: 0.25; }

  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  th, td {
    padding: 4px 6px; border-bottom: 1px solid ${colors.border};
    text-align: right; vertical-align: baseline; white-space: nowrap;
  }
  th { font-weight: 600; }
  th:first-child { text-align: left; }
  thead th { color: ${colors.textSecondary}; background: ${colors.inset}; }
  .note { width: 32%; padding-left: 18px; text-align: left; white-space: pre-line; overflow-wrap: anywhere; }
  .low { font-weight: 600; color: ${colors.low}; }
  .high { font-weight: 600; color: ${colors.high}; }
  .badge { padding: 2px 8px; border-radius: 9px; font-size: 10px; font-weight: 600; text-transform: capitalize; }
  .badge.low { background: ${colors.lowTint}; }
  .badge.normal { color: ${colors.normal}; background: ${colors.normalTint}; }
  .badge.high { background: ${colors.highTint}; }
`;
