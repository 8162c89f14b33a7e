import { useState } from 'react';

import type { DateRange } from '@/domain/statistics/periods';
import { toCalendarDate } from '@/domain/time/localTime';
import { useCalendarSettings } from '@/hooks/useCalendarSettings';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { presentSystemModal } from '@/hooks/useModalQueue';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { createCsvExport, createReportExport } from '@/services/importExport/exportHistory';
import { showErrorToast } from '@/store/toastStore';
import type { Profile } from '@/types/profile';

const EMPTY_PERIOD_MESSAGE = 'No measurements to share in this period.';

/** A null `range` is the whole history. */
type ExportRequest =
  | { format: 'csv'; profiles: readonly Profile[]; range: DateRange | null }
  | { format: 'pdf'; profile: Profile; range: DateRange | null };

interface Exporter {
  startExport(request: ExportRequest): void;
  pendingFormat: ExportRequest['format'] | null;
  /** From 0 to 1 while a CSV is being written; otherwise null. */
  csvProgress: number | null;
}

export function useExport(): Exporter {
  const { database } = useSession();
  const { fileService } = useServices();
  const { uses24HourClock } = useCalendarSettings();
  const formatter = useUnitFormatter();
  const [csvProgress, setCsvProgress] = useState<number | null>(null);

  async function shareExport(request: ExportRequest): Promise<void> {
    const settings = { formatter, uses24HourClock, today: toCalendarDate(new Date()) };
    const file =
      request.format === 'csv'
        ? await createCsvExport(database, request.profiles, request.range, setCsvProgress)
        : await createReportExport(database, request.profile, request.range, settings);

    if (file === null) return showErrorToast(EMPTY_PERIOD_MESSAGE);
    await presentSystemModal(() =>
      request.format === 'csv'
        ? fileService.shareCsv(file.fileName, file.content)
        : fileService.sharePdf(file.fileName, file.content),
    );
  }

  const mutation = useExclusiveMutation({
    mutationFn: shareExport,
    onError: () => showErrorToast('The file couldn’t be shared. Please try again.'),
    onSettled: () => setCsvProgress(null),
  });

  return {
    startExport: mutation.mutate,
    pendingFormat: mutation.isPending ? mutation.variables.format : null,
    csvProgress,
  };
}
