import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import type { HeaderReport } from '@/domain/importExport/HistoryRow';

export const HeaderReportText = (report: HeaderReport): ReactElement | null => {
  const lines = [
    { label: 'Read as percentages', headers: report.readAsPercent },
    { label: 'Read in the weight’s unit', headers: report.readInWeightUnit },
    { label: 'Columns not imported', headers: report.ignored },
  ]
    .filter(({ headers }) => headers.length > 0)
    .map(({ label, headers }) => `${label}: ${headers.join(', ')}`);
  if (lines.length === 0) return null;

  return (
    <AppText variant="caption" color="textMuted">
      {lines.join('\n')}
    </AppText>
  );
};
