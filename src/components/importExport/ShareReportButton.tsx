import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { ActionSheet } from '@/components/overlay/ActionSheet';
import { formatDateRange } from '@/domain/importExport/dateRanges';
import type { DateRange } from '@/domain/statistics/periods';
import { useExport } from '@/hooks/importExport/useExport';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';

/** Shares the selected profile's measurements from `firstDate` to `lastDate` as PDF or CSV. */
export const ShareReportButton = ({ firstDate, lastDate }: DateRange): ReactElement => {
  const profile = useSelectedProfile();
  const { startExport, pendingFormat } = useExport();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const range = { firstDate, lastDate };

  return (
    <>
      <IconButton
        icon={Share}
        label="Share report"
        isDisabled={pendingFormat !== null}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        title="Share report"
        subtitle={`${profile.name} · ${formatDateRange(range)}`}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={[
          {
            title: 'PDF report',
            subtitle: 'Chart, summary and table for a doctor',
            icon: FileText,
            onPress: () => startExport({ format: 'pdf', profile, range }),
          },
          {
            title: 'CSV file',
            subtitle: 'Every value, for a spreadsheet',
            icon: FileSpreadsheet,
            onPress: () => startExport({ format: 'csv', profiles: [profile], range }),
          },
        ]}
      />
    </>
  );
};
