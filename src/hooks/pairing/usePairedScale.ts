import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getPairedScale } from '@/services/database/pairedScale';
import { PAIRED_SCALE_TABLE } from '@/services/database/tableNames';
import type { Scale } from '@/types/scale';

export function usePairedScale(): UseQueryResult<Scale | null> {
  return useDatabaseQuery({
    queryKey: ['pairedScale'],
    tableNames: [PAIRED_SCALE_TABLE],
    read: getPairedScale,
  });
}
