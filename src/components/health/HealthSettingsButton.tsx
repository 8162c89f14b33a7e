import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/store/toastStore';

type HealthSettingsButtonProps = Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'size'>;

export const HealthSettingsButton = (buttonProps: HealthSettingsButtonProps): ReactElement => {
  const { healthSink } = useServices();

  function handlePress(): void {
    healthSink
      .openSettings()
      .catch(() => showErrorToast(`We couldn’t open ${healthSink.storeName}.`));
  }

  return <Button {...buttonProps} onPress={handlePress} />;
};
