import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { OnboardingHeader } from '@/components/onboarding/OnboardingHeader';
import {
  isBlockedAvailability,
  ScaleAvailabilityCard,
} from '@/components/pairing/ScaleAvailabilityCard';
import { ScaleScanner } from '@/components/pairing/ScaleScanner';
import { useScaleAvailability } from '@/hooks/pairing/useScaleAvailability';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { setPairedScale } from '@/services/database/pairedScale';
import { playHaptic } from '@/services/haptics';
import type { StackScreenProps } from '@/types/navigation';
import type { DiscoveredScale } from '@/types/scale';

const TITLE = 'Pair your scale';

export const PairScaleScreen = ({
  navigation,
  route,
}: StackScreenProps<'PairScale'>): ReactElement => {
  const availability = useScaleAvailability();
  const isBlocked = isBlockedAvailability(availability);
  const isUnsupported = availability === 'unsupported';
  const pairing = useDatabaseMutation(setPairedScale);
  const [scanCount, setScanCount] = useState(0);

  function openHome(): void {
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  function handleSelect({ id, name, model }: DiscoveredScale): void {
    playHaptic('success');
    pairing.mutate(
      { id, name, model, pairedAt: new Date().toISOString() },
      { onSuccess: openHome },
    );
  }

  return (
    <Screen
      header={
        route.params.isOnboarding ? (
          <OnboardingHeader stepNumber={2} title={TITLE} />
        ) : (
          <ScreenHeader title={TITLE} />
        )
      }
      footer={
        <Button
          label={isUnsupported ? 'Continue' : 'Pair later'}
          variant={isUnsupported ? 'primary' : 'secondary'}
          onPress={openHome}
        />
      }
      contentStyle={isBlocked && styles.centered}
    >
      {isBlocked ? (
        <ScaleAvailabilityCard availability={availability} />
      ) : (
        <ScaleScanner
          key={scanCount}
          onSelect={handleSelect}
          onScanAgain={() => setScanCount(scanCount + 1)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
});
