import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Download from 'lucide-react-native/icons/download';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { StateCard } from '@/components/common/StateCard';
import { useConnectHealthStore } from '@/hooks/health/useConnectHealthStore';
import { useServices } from '@/hooks/useServices';
import type { HealthAccessStatus } from '@/services/device/HealthSink';

import { HealthLinkIllustration } from './HealthLinkIllustration';
import { HealthSettingsButton } from './HealthSettingsButton';
import { PERMISSION_STEPS } from './permissionSteps';

interface HealthSetupCardProps {
  accessStatus: HealthAccessStatus;
  isLinkEnabled: boolean;
}

/** Explains why this phone does not write to its health store, and offers the next step. */
export const HealthSetupCard = ({
  accessStatus,
  isLinkEnabled,
}: HealthSetupCardProps): ReactElement => {
  const { storeName } = useServices().healthSink;
  const connection = useConnectHealthStore();

  switch (accessStatus) {
    case 'unavailable':
      return (
        <StateCard
          icon={HeartOff}
          tone="neutral"
          title="Not available on this device."
          message={`This device doesn’t support ${storeName}. Your weigh-ins are still saved in Kinscale.`}
        />
      );
    case 'installRequired':
      return (
        <StateCard
          illustration={<HealthLinkIllustration statusIcon={Download} tone="accent" />}
          title={`Get ${storeName}`}
          message={`${storeName} passes your weigh-ins to other health apps. Install or update it, then come back here.`}
        >
          <HealthSettingsButton label="Open Google Play" />
        </StateCard>
      );
    case 'denied':
      return (
        <StateCard
          illustration={<HealthLinkIllustration statusIcon={Lock} tone="high" />}
          title="Permission needed"
          message={`${PERMISSION_STEPS[storeName]}, and allow it to save your weight and body fat.`}
        >
          <HealthSettingsButton label={`Open ${storeName}`} />
        </StateCard>
      );
    case 'permissionRequired':
    case 'granted':
      return (
        <StateCard
          illustration={<HealthLinkIllustration statusIcon={ArrowRight} tone="accent" />}
          title={storeName}
          message={
            isLinkEnabled
              ? 'The link is on for your account, but each phone needs its own permission.'
              : `Save your weight and body fat to ${storeName} after each weigh-in, for your other health apps to use.`
          }
        >
          <Button
            label={isLinkEnabled ? 'Connect this phone' : 'Connect'}
            isLoading={connection.isPending}
            onPress={connection.mutate}
          />
        </StateCard>
      );
  }
};
