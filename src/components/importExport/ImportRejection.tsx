import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { StateCard } from '@/components/common/StateCard';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { FileProblem } from '@/services/importExport/readHistoryFile';

import { ImportLayout } from './ImportLayout';

const PROBLEM_TEXTS: Record<FileProblem, { title: string; message: string }> = {
  too_large: {
    title: 'This file is over 20 MB',
    message: 'Export only your weight, or split the file into smaller ones and import each.',
  },
  archive: {
    title: 'Unzip this file first',
    message:
      'Tap it in your Files app to unzip it, then choose the CSV inside: weight.csv from Withings, or the file in the BODY folder from Zepp Life.',
  },
  workbook: {
    title: 'Save this workbook as CSV first',
    message: 'Open it in Excel, Numbers or Google Sheets, export it as CSV and choose that file.',
  },
  not_utf8: {
    title: 'This file isn’t a UTF-8 CSV',
    message: 'Open it in a spreadsheet app, save it as “CSV UTF-8” and choose the new file.',
  },
  unreadable: {
    title: 'This file couldn’t be opened',
    message: 'Check that it’s downloaded to this phone and saved as “CSV UTF-8”, then try again.',
  },
  no_header: {
    title: 'No date and weight columns found',
    message:
      'In a spreadsheet app, give one column the heading “Date” and one “Weight”. For several people, add a “Name” column.',
  },
  ambiguous_columns: {
    title: 'This file has two weight columns',
    message:
      'Remove one in a spreadsheet app. For several people, give each weigh-in its own row and add a “Name” column.',
  },
  no_rows: {
    title: 'This file has no measurements',
    message: 'Export it again from your old app, and check the period you choose there.',
  },
  too_many_people: {
    title: 'This file names too many people',
    message:
      'If its name column doesn’t say who was weighed, remove that column in a spreadsheet app.',
  },
};

interface ImportRejectionProps {
  problem: FileProblem;
  onChooseFile: () => void;
}

export const ImportRejection = ({ problem, onChooseFile }: ImportRejectionProps): ReactElement => {
  useAnnouncement(PROBLEM_TEXTS[problem].title);

  return (
    <ImportLayout>
      <StateCard icon={FileX} tone="high" {...PROBLEM_TEXTS[problem]}>
        <Button label="Choose another file" onPress={onChooseFile} />
      </StateCard>
    </ImportLayout>
  );
};
