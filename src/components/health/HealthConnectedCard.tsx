import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { StateCard } from '@/components/common/StateCard';
import { METRICS } from '@/constants/metrics';
import { formatClockTime, formatRelativeDay } from '@/domain/time/dateFormatting';
import type { HealthLinkStatus } from '@/hooks/health/useHealthLinkStatus';
import { useCalendarSettings } from '@/hooks/useCalendarSettings';
import { useServices } from '@/hooks/useServices';
import { HEALTH_METRIC_KEYS, type HealthMetricKey } from '@/types/healthStore';

import { HealthLinkIllustration } from './HealthLinkIllustration';
import { HealthSettingsButton } from './HealthSettingsButton';
import { PERMISSION_STEPS } from './permissionSteps';

function describeLastWrite(lastWrittenAt: string | null, uses24HourClock: boolean): string {
  if (lastWrittenAt === null) return 'Your next weigh-in will be saved there.';
  const date = new Date(lastWrittenAt);
  return `Last saved: ${formatRelativeDay(date, new Date())}, ${formatClockTime(date, uses24HourClock)}`;
}

interface HealthConnectedCardProps {
  linkStatus: HealthLinkStatus;
  grantedMetricKeys: HealthMetricKey[];
}

export const HealthConnectedCard = ({
  linkStatus: { lastWrittenAt, failedCount },
  grantedMetricKeys,
}: HealthConnectedCardProps): ReactElement => {
  const { storeName } = useServices().healthSink;
  const { uses24HourClock } = useCalendarSettings();
  const deniedMetricKey = HEALTH_METRIC_KEYS.find((key) => !grantedMetricKeys.includes(key));

  return (
    <>
      <StateCard
        illustration={<HealthLinkIllustration statusIcon={Check} tone="normal" />}
        title={`Connected to ${storeName}`}
        message={describeLastWrite(lastWrittenAt, uses24HourClock)}
      />
      {failedCount > 0 ? (
        <Notice
          icon={RotateCw}
          tone="high"
          title={
            failedCount === 1 ? '1 weigh-in is waiting' : `${failedCount} weigh-ins are waiting`
          }
          message={`${storeName} couldn’t be updated. Nothing is lost, and Kinscale keeps trying.`}
        />
      ) : null}
      {deniedMetricKey ? (
        <Notice
          icon={Lock}
          tone="high"
          title={`${METRICS[deniedMetricKey].label} isn’t being saved`}
          message={`${PERMISSION_STEPS[storeName]}, and allow it.`}
        >
          <HealthSettingsButton label={`Open ${storeName}`} variant="secondary" size="compact" />
        </Notice>
      ) : null}
    </>
  );
};
