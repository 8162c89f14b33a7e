import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { StateCard } from '@/components/common/StateCard';

import { ImportLayout } from './ImportLayout';

const FILE_SOURCES = [
  { title: 'Zepp Life and Mi Fit', subtitle: 'Unzip the export and choose the file in BODY' },
  { title: 'Withings', subtitle: 'Unzip the export and choose weight.csv' },
  {
    title: 'Renpho, Eufy Life, openScale, Libra',
    subtitle: 'Choose the CSV just as it was exported',
  },
  { title: 'Kinscale', subtitle: 'Restores every value and adds missing profiles' },
  { title: 'Any spreadsheet', subtitle: 'Save it as CSV, with Date and Weight columns' },
];

interface ImportIntroProps {
  onChooseFile: () => void;
}

export const ImportIntro = ({ onChooseFile }: ImportIntroProps): ReactElement => (
  <ImportLayout>
    <StateCard
      icon={FileSpreadsheet}
      title="Start with a CSV file"
      message="You see a preview first, and nothing is added until you confirm."
    >
      <Button label="Choose a file" onPress={onChooseFile} />
    </StateCard>
    <ListGroup title="Kinscale reads files from">
      {FILE_SOURCES.map((source) => (
        <ListRow key={source.title} {...source} />
      ))}
    </ListGroup>
  </ImportLayout>
);
