import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';

import { ScaleIllustration } from '@/components/brand/ScaleIllustration';
import { Button } from '@/components/common/Button';
import { ErrorCard } from '@/components/common/ErrorCard';
import { StateCard } from '@/components/common/StateCard';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { PairedScaleDetails } from '@/components/me/PairedScaleDetails';
import { PairedScaleSkeleton } from '@/components/me/PairedScaleSkeleton';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { usePairedScale } from '@/hooks/pairing/usePairedScale';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { setPairedScale } from '@/services/database/pairedScale';
import type { StackScreenProps } from '@/types/navigation';

export const MyScaleScreen = ({ navigation }: StackScreenProps<'MyScale'>): ReactElement => {
  const { data: scale, isPending, isLoadingError, refetch } = usePairedScale();
  const unpairing = useDatabaseMutation((transaction) => setPairedScale(transaction, null));
  const [isConfirming, setIsConfirming] = useState(false);

  function openPairing(): void {
    navigation.navigate('PairScale', { isOnboarding: false });
  }

  function handleConfirm(): void {
    setIsConfirming(false);
    unpairing.mutate(undefined, { onSuccess: openPairing });
  }

  return (
    <Screen
      header={<ScreenHeader title="My Scale" />}
      footer={
        scale ? (
          <Button
            label="Replace scale"
            variant="secondary"
            icon={ArrowLeftRight}
            onPress={() => setIsConfirming(true)}
          />
        ) : null
      }
    >
      {isPending ? <PairedScaleSkeleton /> : null}
      {isLoadingError ? (
        <ErrorCard
          message="We couldn’t load your scale’s details."
          onRetry={() => void refetch()}
        />
      ) : null}
      {scale ? <PairedScaleDetails scale={scale} /> : null}
      {scale === null ? (
        <StateCard
          illustration={<ScaleIllustration />}
          title="No scale paired"
          message="Kinscale works with the Mi Body Composition Scale 1 and 2, and the Mi Smart Scale 1 and 2."
        >
          <Button label="Pair a scale" onPress={openPairing} />
        </StateCard>
      ) : null}
      <ConfirmDialog
        title="Replace your scale?"
        message="Kinscale stops listening to this scale on all your phones and looks for a new one. Everyone’s history is kept."
        confirmLabel="Unpair and continue"
        isVisible={isConfirming}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
};
