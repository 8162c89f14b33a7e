import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { StateCard } from '@/components/common/StateCard';
import { ExportSection } from '@/components/importExport/ExportSection';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import type { StackScreenProps } from '@/types/navigation';

export const ImportExportScreen = ({
  navigation,
}: StackScreenProps<'ImportExport'>): ReactElement => (
  <Screen header={<ScreenHeader title="Import and export" />}>
    <StateCard
      icon={FileUp}
      title="Bring your history"
      message="From Zepp Life, Withings, Renpho, Eufy Life, openScale, Libra or any spreadsheet."
    >
      <Button label="Import history" onPress={() => navigation.navigate('Import')} />
    </StateCard>
    <ExportSection />
  </Screen>
);
