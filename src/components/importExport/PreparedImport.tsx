import FileUp from 'lucide-react-native/icons/file-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import type { PreparedHistory } from '@/domain/importExport/prepareHistory';
import { useImport } from '@/hooks/importExport/useImport';
import { useImportPreview } from '@/hooks/importExport/useImportPreview';

import { ImportOutcome } from './ImportOutcome';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';

interface PreparedImportProps {
  fileName: string;
  history: PreparedHistory;
  onChooseFile: () => void;
}

/** The steps after parsing. A failed or undone import returns to the preview with its choices. */
export const PreparedImport = (props: PreparedImportProps): ReactElement => {
  const { fileName, history } = props;
  const preview = useImportPreview(history.people);
  const { startImport, startUndo, isImporting, isUndoing, progress, result } = useImport();

  if (isImporting) {
    return (
      <ImportProgress title="Importing" icon={FileUp} fileName={fileName} progress={progress} />
    );
  }
  if (isUndoing) {
    return <ImportProgress title="Undoing" icon={Undo2} fileName={fileName} progress={progress} />;
  }
  if (result) {
    return (
      <ImportOutcome
        result={result}
        unreadableCount={history.skippedRows.length}
        onUndo={() => startUndo(result)}
      />
    );
  }
  return (
    <ImportPreview {...props} preview={preview} onImport={() => startImport(preview.assignments)} />
  );
};
