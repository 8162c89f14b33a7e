import Ban from 'lucide-react-native/icons/ban';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useState, type ReactElement } from 'react';

import { AccountHeader } from '@/components/account/AccountHeader';
import { DeleteAccountDialog } from '@/components/account/DeleteAccountDialog';
import { SignOutDialog } from '@/components/account/SignOutDialog';
import { SyncSection } from '@/components/account/SyncSection';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useOwnerProfile } from '@/hooks/profiles/useProfiles';
import { useNetworkStore } from '@/store/networkStore';
import { useSyncStore } from '@/store/syncStore';
import type { StackScreenProps } from '@/types/navigation';

export const AccountScreen = ({ navigation }: StackScreenProps<'Account'>): ReactElement => {
  const owner = useOwnerProfile();
  const isConnected = useNetworkStore((state) => state.isConnected);
  const isServerReachable = useSyncStore((state) => state.isServerReachable);
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deleteAccount' | null>(null);
  // Either flag alone can be false while requests succeed, and must not prevent a deletion.
  const isOffline = !isConnected && !isServerReachable;

  return (
    <Screen header={<ScreenHeader title="Account" />}>
      <AccountHeader />
      <ListGroup>
        <ListRow
          icon={UserPen}
          title="Edit profile"
          onPress={() => navigation.navigate('ProfileEdit', { profileId: owner.id })}
        />
        <ListRow
          icon={Ban}
          title="Blocked people"
          onPress={() => navigation.navigate('BlockedAuthors')}
        />
      </ListGroup>
      <SyncSection />
      <ListGroup
        footnote={isOffline ? 'Connect to the internet to delete your account.' : undefined}
      >
        <ListRow
          icon={LogOut}
          title="Sign out"
          hasChevron={false}
          onPress={() => setOpenDialog('signOut')}
        />
        <ListRow
          icon={Trash}
          title="Delete account"
          hasChevron={false}
          isDestructive
          isDisabled={isOffline}
          onPress={() => setOpenDialog('deleteAccount')}
        />
      </ListGroup>
      <SignOutDialog isVisible={openDialog === 'signOut'} onClose={() => setOpenDialog(null)} />
      <DeleteAccountDialog
        isVisible={openDialog === 'deleteAccount'}
        onClose={() => setOpenDialog(null)}
      />
    </Screen>
  );
};
