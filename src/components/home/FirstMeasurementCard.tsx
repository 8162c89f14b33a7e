import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ScaleIllustration } from '@/components/brand/ScaleIllustration';
import { Button } from '@/components/common/Button';
import { StateCard } from '@/components/common/StateCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useWeighInStore } from '@/store/weighInStore';

// In a shorter window, the illustration pushes the instruction below the tab bar.
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 720;

export const FirstMeasurementCard = (): ReactElement => {
  const navigation = useAppNavigation();
  const hasIllustration = useWindowDimensions().height >= MIN_ILLUSTRATED_WINDOW_HEIGHT;
  const isPaired = useWeighInStore((state) => state.offlineCause !== 'notPaired');

  return (
    <StateCard
      illustration={hasIllustration ? <ScaleIllustration size={112} /> : null}
      title="Step on the scale to take your first measurement."
      message={
        isPaired
          ? 'Put it on a hard, flat floor and stand still until the number settles.'
          : 'Pair it first, so that Kinscale can receive your weight.'
      }
    >
      {isPaired ? null : (
        <Button
          label="Pair a scale"
          onPress={() => navigation.navigate('PairScale', { isOnboarding: false })}
        />
      )}
      <Button
        label="Enter a weight instead"
        variant="secondary"
        icon={Pencil}
        onPress={() => navigation.navigate('WeightEntry')}
      />
    </StateCard>
  );
};
