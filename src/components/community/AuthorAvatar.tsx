import type { ReactElement } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { useServerPhotoSource } from '@/hooks/photos/useServerPhotoSource';

interface AuthorAvatarProps {
  name: string;
  photoPath: string | null;
  size?: number;
  colorIndex?: number;
}

export const AuthorAvatar = ({
  name,
  photoPath,
  size = 40,
  colorIndex,
}: AuthorAvatarProps): ReactElement => (
  <Avatar name={name} photo={useServerPhotoSource(photoPath)} size={size} colorIndex={colorIndex} />
);
