import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { useEasedNumber } from '@/hooks/weighIn/useEasedNumber';
import type { LiveState } from '@/services/weighIn/WeighInState';
import { useWeighInStore } from '@/store/weighInStore';

import { DialFace } from './DialFace';

const PHASES = {
  weight: { caption: 'Measuring…', chips: <Badge label="Stand still" tone="onBrand" /> },
  composition: {
    caption: 'Stay on the scale',
    chips: <Badge label="Measuring body composition…" tone="onBrand" />,
  },
  complete: {
    caption: 'All done',
    chips: <Badge label="You can step off" tone="onBrand" icon={Check} />,
  },
};

function selectPhase(state: LiveState): keyof typeof PHASES {
  if (state.isMeasuringComposition) return 'composition';
  return state.isWeightStable ? 'complete' : 'weight';
}

/** The only component that subscribes to the live weight. */
export const LiveDial = memo(function LiveDial(): ReactElement {
  const formatter = useUnitFormatter();
  const phase = useWeighInStore(selectPhase);
  const liveWeightKg = useWeighInStore((state) => state.liveWeightKg);
  const isStable = phase !== 'weight';
  const easedWeightKg = useEasedNumber(liveWeightKg, isStable);
  useAnnouncement(
    isStable && liveWeightKg !== null ? formatter.formatWeight(liveWeightKg) : undefined,
  );

  return <DialFace weightKg={easedWeightKg} isCounting={!isStable} {...PHASES[phase]} />;
});
