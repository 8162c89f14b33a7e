import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { Notice } from '@/components/common/Notice';
import type { PreparedHistory } from '@/domain/importExport/prepareHistory';
import type { PlanSummary } from '@/domain/importExport/summarizePlan';
import { formatCount } from '@/domain/units/numberFormatting';

import { CountRow } from './CountRow';
import { HeaderReportText } from './HeaderReportText';
import { OmittedRowCount } from './OmittedRowCount';
import { PreviewChartCard } from './PreviewChartCard';

interface PreviewSummaryProps {
  history: PreparedHistory;
  summary: PlanSummary;
}

export const PreviewSummary = ({ history, summary }: PreviewSummaryProps): ReactElement => (
  <>
    <ListGroup>
      <CountRow title="New" icon={CirclePlus} tone="normal" count={summary.newCount} />
      <OmittedRowCount
        title="Duplicates"
        explanation="These rows are left out, so nothing is counted twice."
        icon={Copy}
        tone="low"
        rows={summary.duplicateRows}
      />
      <OmittedRowCount
        title="Unreadable"
        explanation="These rows are left out. Correct them and import the file again to add them."
        icon={TriangleAlert}
        tone="high"
        rows={history.skippedRows}
      />
    </ListGroup>
    {summary.dateOnlyCount > 0 ? (
      <Notice
        icon={Clock}
        tone="neutral"
        message={`${formatCount(summary.dateOnlyCount, 'row')} without a time will be saved at the start of the day.`}
      />
    ) : null}
    {summary.profilePreviews.map((preview, index) => (
      <PreviewChartCard key={index} {...preview} />
    ))}
    <HeaderReportText {...history.headerReport} />
  </>
);
