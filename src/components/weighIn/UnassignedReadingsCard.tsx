import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { useTimePhrases } from '@/hooks/measurements/useTimePhrases';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import type { UnassignedReading } from '@/services/database/unassignedReadings';
import { openChooser, useWeighInStore } from '@/store/weighInStore';

/** Lists the readings that wait for a profile. A row opens the chooser. */
export const UnassignedReadingsCard = (): ReactElement | null => {
  const formatter = useUnitFormatter();
  const timePhrases = useTimePhrases();
  const pendingAssignments = useWeighInStore((state) => state.pendingAssignments);
  if (pendingAssignments.length === 0) return null;

  function formatTimes(reading: UnassignedReading): string {
    const deadline = timePhrases.formatDeadline(new Date(reading.expiresAt));
    return `${timePhrases.formatRelativeTime(reading)}\nExpires ${deadline}`;
  }

  return (
    <ListGroup>
      {pendingAssignments.map(({ reading }) => (
        <ListRow
          key={reading.id}
          leading={<IconTile icon={UserSearch} tone="high" />}
          title={`Whose ${formatter.formatWeight(reading.weightKg)} is this?`}
          subtitle={formatTimes(reading)}
          onPress={() => openChooser(reading.id)}
        />
      ))}
    </ListGroup>
  );
};
