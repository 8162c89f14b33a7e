import type { ReactElement } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { toJpegDataUri } from '@/domain/photos/toJpegDataUri';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import type { Profile } from '@/types/profile';

interface ProfileAvatarProps {
  profile: Pick<Profile, 'id' | 'name' | 'photoThumb'>;
  size?: number;
}

/** The colour follows the profile's index, so that family members differ from each other. */
export const ProfileAvatar = ({ profile, size }: ProfileAvatarProps): ReactElement => {
  const profileIndex = useProfiles().findIndex(({ id }) => id === profile.id);
  const photo = profile.photoThumb === null ? null : { uri: toJpegDataUri(profile.photoThumb) };

  return (
    <Avatar name={profile.name} photo={photo} size={size} colorIndex={Math.max(0, profileIndex)} />
  );
};
