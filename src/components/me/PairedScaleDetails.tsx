import type { ReactElement } from 'react';

import { ScaleIllustration } from '@/components/brand/ScaleIllustration';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { StateCard } from '@/components/common/StateCard';
import { formatScaleModel } from '@/components/pairing/formatScaleModel';
import {
  isBlockedAvailability,
  ScaleAvailabilityCard,
} from '@/components/pairing/ScaleAvailabilityCard';
import { ConnectionBadge } from '@/components/weighIn/ConnectionBadge';
import { formatCalendarDate } from '@/domain/time/dateFormatting';
import { toCalendarDate } from '@/domain/time/localTime';
import { useScaleAvailability } from '@/hooks/pairing/useScaleAvailability';
import { useWeighInStore } from '@/store/weighInStore';
import type { Scale } from '@/types/scale';

const STATUS_HINTS = {
  connected: 'Your scale is awake and sending to this phone.',
  searching: 'Your scale sleeps between weigh-ins. Step on to wake it.',
  offline: 'This phone can’t hear your scale right now.',
};

interface PairedScaleDetailsProps {
  scale: Scale;
}

export const PairedScaleDetails = ({ scale }: PairedScaleDetailsProps): ReactElement => {
  const availability = useScaleAvailability();
  const connectionStatus = useWeighInStore((state) => state.connectionStatus);

  return (
    <>
      {isBlockedAvailability(availability) ? (
        <ScaleAvailabilityCard availability={availability} />
      ) : (
        <StateCard
          illustration={<ScaleIllustration />}
          title={formatScaleModel(scale.model)}
          message={STATUS_HINTS[connectionStatus]}
        />
      )}
      <ListGroup
        title={isBlockedAvailability(availability) ? scale.model : undefined}
        footnote="Every phone on your account listens to this scale while Kinscale is open."
      >
        <ListRow title="Status">
          <ConnectionBadge />
        </ListRow>
        {scale.name ? <ListRow title="Bluetooth name" value={scale.name} /> : null}
        <ListRow
          title="Paired on"
          value={formatCalendarDate(toCalendarDate(new Date(scale.pairedAt)))}
        />
      </ListGroup>
    </>
  );
};
