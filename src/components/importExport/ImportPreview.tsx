import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ErrorCard } from '@/components/common/ErrorCard';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import type { PreparedHistory } from '@/domain/importExport/prepareHistory';
import { formatCount } from '@/domain/units/numberFormatting';
import type { ImportPreviewState } from '@/hooks/importExport/useImportPreview';

import { AssignmentList } from './AssignmentList';
import { ImportLayout } from './ImportLayout';
import { PreviewSummary } from './PreviewSummary';

interface ImportPreviewProps {
  fileName: string;
  history: PreparedHistory;
  preview: ImportPreviewState;
  onImport: () => void;
  onChooseFile: () => void;
}

function getDisabledReason({
  assignments,
  summaryQuery,
  summaryProgress,
}: ImportPreviewState): string | null {
  if (assignments.length === 0) return 'None of the rows in this file can be read.';
  if (assignments.some(({ target }) => target === null))
    return 'Choose a profile for each person first.';
  if (summaryQuery.isPending && summaryProgress !== null)
    return `Checking for duplicates… ${Math.round(summaryProgress * 100)}%`;
  return summaryQuery.data?.newCount === 0 ? 'There is nothing new to import.' : null;
}

export const ImportPreview = ({
  fileName,
  history,
  preview,
  onImport,
  onChooseFile,
}: ImportPreviewProps): ReactElement => {
  const { assignments, chooseTarget, summaryQuery } = preview;
  const disabledReason = getDisabledReason(preview);
  const canImport = summaryQuery.isSuccess && disabledReason === null;

  return (
    <ImportLayout
      footer={
        <>
          {disabledReason ? (
            <AppText variant="caption" color="textSecondary" align="center">
              {disabledReason}
            </AppText>
          ) : null}
          <Button
            label={
              canImport
                ? `Import ${formatCount(summaryQuery.data.newCount, 'measurement')}`
                : 'Import'
            }
            isDisabled={!canImport}
            onPress={onImport}
          />
        </>
      }
    >
      <ListGroup>
        <ListRow icon={FileSpreadsheet} title="File" subtitle={fileName} onPress={onChooseFile} />
      </ListGroup>
      <AssignmentList assignments={assignments} onChoose={chooseTarget} />
      {summaryQuery.isPending ? <ListSkeleton rowCount={3} /> : null}
      {summaryQuery.isError ? <ErrorCard onRetry={() => void summaryQuery.refetch()} /> : null}
      {summaryQuery.isSuccess ? (
        <PreviewSummary history={history} summary={summaryQuery.data} />
      ) : null}
    </ImportLayout>
  );
};
