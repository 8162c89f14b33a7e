import { StackActions } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { PROFILE_LIMIT_TEXT } from '@/components/profiles/profileLimitText';
import { MAX_PROFILE_COUNT } from '@/domain/profiles/profileLimits';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { RootStackParamList } from '@/types/navigation';

interface AddProfileRowProps {
  /** The reading that the new profile receives. */
  unassignedReadingId?: string;
  onNavigate: () => void;
}

export const AddProfileRow = ({
  unassignedReadingId,
  onNavigate,
}: AddProfileRowProps): ReactElement => {
  const navigation = useAppNavigation();
  const isAtLimit = useProfiles().length >= MAX_PROFILE_COUNT;

  function openProfileForm(): void {
    const params: RootStackParamList['ProfileEdit'] = { unassignedReadingId };
    onNavigate();
    // `navigate` would reuse a ProfileEdit screen that is open for another profile.
    navigation.dispatch(StackActions.push('ProfileEdit', params));
  }

  return (
    <ListRow
      icon={UserPlus}
      title="Add a family member"
      subtitle={isAtLimit ? `${PROFILE_LIMIT_TEXT}.` : undefined}
      isDisabled={isAtLimit}
      onPress={openProfileForm}
    />
  );
};
