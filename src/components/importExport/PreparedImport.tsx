import FileUp from 'lucide-react-native/icons/file-up';
import Info from 'lucide-react-native/icons/info';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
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

  if (isImporting || isUndoing) {
    const heading = isImporting
      ? { title: 'Importing', icon: FileUp }
      : { title: 'Undoing', icon: Undo2 };
    return (
      <ImportProgress {...heading} fileName={fileName} progress={progress}>
        <Notice
          icon={Info}
          tone="neutral"
          title="Keep Kinscale open"
          message="If someone steps on the scale now, their weight is saved as soon as this finishes."
        />
      </ImportProgress>
    );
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
