import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { ActionSheet } from '@/components/overlay/ActionSheet';
import { formatDateRange } from '@/domain/importExport/dateRanges';
import type { DateRange } from '@/domain/statistics/periods';
import { useExport } from '@/hooks/importExport/useExport';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';

import { EXPORT_FORMATS } from './exportFormats';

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
            ...EXPORT_FORMATS.pdf,
            onPress: () => startExport({ format: 'pdf', profile, range }),
          },
          {
            ...EXPORT_FORMATS.csv,
            onPress: () => startExport({ format: 'csv', profiles: [profile], range }),
          },
        ]}
      />
    </>
  );
};
