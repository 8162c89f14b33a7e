import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ErrorCard } from '@/components/common/ErrorCard';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import { FamilyMemberCard } from '@/components/family/FamilyMemberCard';
import { ProfileLimitNote } from '@/components/family/ProfileLimitNote';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { MAX_PROFILE_COUNT } from '@/domain/profiles/profileLimits';
import { useFamilyMembers } from '@/hooks/family/useFamilyMembers';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import type { StackScreenProps } from '@/types/navigation';

export const FamilyScreen = ({ navigation }: StackScreenProps<'Family'>): ReactElement => {
  const profiles = useProfiles();
  const { data: members, isPending, isLoadingError, refetch } = useFamilyMembers();
  const isAtLimit = profiles.length >= MAX_PROFILE_COUNT;

  return (
    <Screen
      header={<ScreenHeader title="Family" />}
      footer={
        <>
          {isAtLimit ? <ProfileLimitNote /> : null}
          <Button
            label="Add profile"
            icon={UserPlus}
            isDisabled={isAtLimit}
            onPress={() => navigation.navigate('ProfileEdit')}
          />
        </>
      }
    >
      <AppText color="textSecondary">
        Kinscale recognises each person by their weight, and asks when it isn’t sure.
      </AppText>
      {isPending ? profiles.map(({ id }) => <ListSkeleton key={id} rowCount={2} />) : null}
      {isLoadingError ? <ErrorCard onRetry={() => void refetch()} /> : null}
      {members?.map((profile) => (
        <FamilyMemberCard
          key={profile.id}
          profile={profile}
          onPress={() => navigation.navigate('ProfileEdit', { profileId: profile.id })}
        />
      ))}
    </Screen>
  );
};
