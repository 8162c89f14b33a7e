import type { ReactElement } from 'react';

import { ErrorCard } from '@/components/common/ErrorCard';
import { Skeleton } from '@/components/common/Skeleton';
import { useHealthAccess } from '@/hooks/health/useHealthAccess';
import { useHealthLinkStatus } from '@/hooks/health/useHealthLinkStatus';
import { RADIUS } from '@/theme';

import { HealthConnectedCard } from './HealthConnectedCard';
import { HealthDisconnectButton } from './HealthDisconnectButton';
import { HealthSetupCard } from './HealthSetupCard';
import { SharedMetricList } from './SharedMetricList';

export const HealthLinkPanel = (): ReactElement => {
  const accessQuery = useHealthAccess();
  const linkQuery = useHealthLinkStatus();

  function handleRetry(): void {
    void accessQuery.refetch();
    void linkQuery.refetch();
  }

  if (accessQuery.isError || linkQuery.isError) return <ErrorCard onRetry={handleRetry} />;
  if (accessQuery.isPending || linkQuery.isPending) {
    return (
      <>
        <Skeleton height={260} borderRadius={RADIUS.card} />
        <Skeleton height={180} borderRadius={RADIUS.card} />
      </>
    );
  }

  const { status, grantedMetricKeys } = accessQuery.data;
  const { isEnabled } = linkQuery.data;
  const isConnected = isEnabled && status === 'granted';

  return (
    <>
      {isConnected ? (
        <HealthConnectedCard linkStatus={linkQuery.data} grantedMetricKeys={grantedMetricKeys} />
      ) : (
        <HealthSetupCard accessStatus={status} isLinkEnabled={isEnabled} />
      )}
      {status === 'unavailable' ? null : (
        <>
          <SharedMetricList activeMetricKeys={isConnected ? grantedMetricKeys : []} />
          <HealthDisconnectButton isVisible={isEnabled} />
        </>
      )}
    </>
  );
};
