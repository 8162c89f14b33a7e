import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/store/toastStore';

/** Renders nothing in a build without `EXPO_PUBLIC_SUPPORT_EMAIL`. */
export const SupportContact = (): ReactElement | null => {
  const { linkOpener } = useServices();
  const address = process.env.EXPO_PUBLIC_SUPPORT_EMAIL;
  if (!address) return null;

  const handlePress = (): void => {
    linkOpener
      .composeEmail(address)
      .catch(() => showErrorToast(`No mail app opened. Write to ${address}.`));
  };

  return (
    <ListGroup>
      <ListRow icon={Mail} title="Contact support" subtitle={address} onPress={handlePress} />
    </ListGroup>
  );
};
