import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { useElapsedTime } from '@/hooks/community/useElapsedTime';
import { useSession } from '@/hooks/useSession';
import type { Content } from '@/services/community/types';
import { SPACING } from '@/theme';

import { AuthorAvatar } from './AuthorAvatar';

export const AVATAR_GAP = 10;

/** `ProfileAvatar` colours by profile index, and the owner is the first profile. */
const OWNER_COLOR_INDEX = 0;

interface ContentHeaderProps {
  content: Content;
  noun: 'post' | 'comment';
  avatarSize?: number;
  isReadOnly: boolean;
  onOpenMenu: () => void;
}

/** The author, age and menu button of a post or comment. */
export const ContentHeader = ({
  content,
  noun,
  avatarSize,
  isReadOnly,
  onOpenMenu,
}: ContentHeaderProps): ReactElement => {
  const elapsedTime = useElapsedTime(content.createdAt);
  const isAuthor = useSession().accountId === content.authorAccountId;

  return (
    <View style={styles.header}>
      <AuthorAvatar
        name={content.authorName}
        photoPath={content.authorThumb}
        size={avatarSize}
        colorIndex={isAuthor ? OWNER_COLOR_INDEX : undefined}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {content.authorName}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {content.editedAt ? `${elapsedTime} · Edited` : elapsedTime}
        </AppText>
      </View>
      <IconButton
        icon={Ellipsis}
        label={`Options for ${content.authorName}’s ${noun}`}
        variant="plain"
        color="textMuted"
        isDisabled={isReadOnly}
        onPress={onOpenMenu}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: AVATAR_GAP, marginRight: -SPACING.md },
  text: { flex: 1 },
  name: { textAlign: 'left' },
});
