import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';

import { ImportIntro } from '@/components/importExport/ImportIntro';
import { ImportProgress } from '@/components/importExport/ImportProgress';
import { ImportQuestion } from '@/components/importExport/ImportQuestion';
import { ImportRejection } from '@/components/importExport/ImportRejection';
import { PreparedImport } from '@/components/importExport/PreparedImport';
import { useHistoryFile } from '@/hooks/importExport/useHistoryFile';

export const ImportScreen = (): ReactElement => {
  const { state, chooseFile, provideOptions } = useHistoryFile();

  switch (state.status) {
    case 'idle':
      return <ImportIntro onChooseFile={chooseFile} />;
    case 'reading':
      return (
        <ImportProgress
          title="Reading your file"
          icon={FileSpreadsheet}
          fileName={state.fileName}
          progress={state.progress}
        />
      );
    case 'rejected':
      return <ImportRejection problem={state.reason} onChooseFile={chooseFile} />;
    case 'missingOption':
      return (
        <ImportQuestion
          key={state.question.missingOption}
          question={state.question}
          onAnswer={provideOptions}
        />
      );
    case 'prepared':
      return (
        <PreparedImport
          key={state.fileId}
          fileName={state.fileName}
          history={state.history}
          onChooseFile={chooseFile}
        />
      );
  }
};
