import type { ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { ProfileAvatar } from '@/components/profiles/ProfileAvatar';
import { METRIC_ICONS } from '@/constants/metricIcons';
import { METRICS } from '@/constants/metrics';
import { useOwnerProfile } from '@/hooks/profiles/useProfiles';
import { useServices } from '@/hooks/useServices';
import { HEALTH_METRIC_KEYS, type HealthMetricKey } from '@/types/healthStore';

interface SharedMetricListProps {
  /** The metrics that this phone currently writes. */
  activeMetricKeys: HealthMetricKey[];
}

export const SharedMetricList = ({ activeMetricKeys }: SharedMetricListProps): ReactElement => {
  const { storeName } = useServices().healthSink;
  const owner = useOwnerProfile();

  return (
    <ListGroup
      title="What is shared"
      footnote={`New weigh-ins are shared, and so are your edits and deletions of them. Earlier and imported ones stay in Kinscale. Kinscale never reads from ${storeName}.`}
    >
      <ListRow
        leading={<ProfileAvatar profile={owner} size={36} />}
        title={owner.name}
        subtitle="Only your weigh-ins, never your family’s"
      />
      {HEALTH_METRIC_KEYS.map((metricKey) => (
        <ListRow key={metricKey} icon={METRIC_ICONS[metricKey]} title={METRICS[metricKey].label}>
          {activeMetricKeys.includes(metricKey) ? (
            <Badge label="On" tone="normal" />
          ) : (
            <Badge label="Off" />
          )}
        </ListRow>
      ))}
    </ListGroup>
  );
};
