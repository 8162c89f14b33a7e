import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ErrorCard } from '@/components/common/ErrorCard';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import { Notice } from '@/components/common/Notice';
import { formatDateRange } from '@/domain/importExport/dateRanges';
import type { DateRange } from '@/domain/statistics/periods';
import { formatCount } from '@/domain/units/numberFormatting';
import { useExport } from '@/hooks/importExport/useExport';
import { useHistoryExtent } from '@/hooks/importExport/useHistoryExtent';
import { useTheme } from '@/theme';
import type { Profile } from '@/types/profile';

import { EXPORT_FORMATS } from './exportFormats';

interface ExportActionsProps {
  profiles: readonly Profile[];
  /** Null for the whole history. */
  range: DateRange | null;
}

const ShareIndicator = ({ isPending }: { isPending: boolean }): ReactElement => {
  const { colors } = useTheme();
  if (isPending)
    return <ActivityIndicator accessibilityLabel="Preparing the file" color={colors.accent} />;
  return <Share size={18} color={colors.accent} />;
};

export const ExportActions = ({ profiles, range }: ExportActionsProps): ReactElement => {
  const { startExport, pendingFormat, csvProgress } = useExport();
  const extentQuery = useHistoryExtent(
    profiles.map(({ id }) => id),
    range,
  );
  const onlyProfile = profiles.length === 1 ? profiles[0] : undefined;

  function handlePdfPress(): void {
    if (onlyProfile) startExport({ format: 'pdf', profile: onlyProfile, range });
  }

  if (extentQuery.isPending) return <ListSkeleton title="Share as" rowCount={2} />;
  if (extentQuery.isError) return <ErrorCard onRetry={() => void extentQuery.refetch()} />;
  const extent = extentQuery.data;
  if (extent === null) {
    return (
      <Notice
        icon={Info}
        tone="neutral"
        title="No measurements to export"
        message={range ? 'Choose a longer period.' : 'Step on the scale or import a file first.'}
      />
    );
  }

  return (
    <ListGroup
      title="Share as"
      footnote={`${formatCount(extent.measurementCount, 'measurement')} · ${formatDateRange(extent)}`}
    >
      <ListRow
        {...EXPORT_FORMATS.pdf}
        subtitle={onlyProfile ? EXPORT_FORMATS.pdf.subtitle : 'Choose one profile for a report'}
        hasChevron={false}
        isDisabled={pendingFormat !== null || !onlyProfile}
        onPress={handlePdfPress}
      >
        <ShareIndicator isPending={pendingFormat === 'pdf'} />
      </ListRow>
      <ListRow
        {...EXPORT_FORMATS.csv}
        value={csvProgress === null ? undefined : `${Math.round(csvProgress * 100)}%`}
        hasChevron={false}
        isDisabled={pendingFormat !== null}
        onPress={() => startExport({ format: 'csv', profiles, range })}
      >
        <ShareIndicator isPending={pendingFormat === 'csv'} />
      </ListRow>
    </ListGroup>
  );
};
