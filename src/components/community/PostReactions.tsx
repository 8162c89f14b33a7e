import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { formatCount } from '@/domain/units/numberFormatting';
import { useLike } from '@/hooks/community/useLike';
import type { Post } from '@/services/community/types';
import { playHaptic } from '@/services/haptics';
import { MIN_TOUCH_SIZE, SPACING, useTheme } from '@/theme';

const ICON_SIZE = 22;

interface PostReactionsProps {
  post: Post;
  isReadOnly: boolean;
  onOpenComments: () => void;
}

export const PostReactions = ({
  post,
  isReadOnly,
  onOpenComments,
}: PostReactionsProps): ReactElement => {
  const { colors } = useTheme();
  const { isLiked, likeCount, toggleLike } = useLike(post);
  const likeColor = isLiked ? 'error' : 'textSecondary';

  function handleLike(): void {
    playHaptic('selection');
    toggleLike();
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
        disabled={isReadOnly}
        onPress={handleLike}
        style={styles.button}
      >
        <Heart size={ICON_SIZE} color={colors[likeColor]} fill={isLiked ? colors.error : 'none'} />
        <AppText variant="bodyStrong" color={likeColor}>
          {likeCount}
        </AppText>
      </Touchable>
      <Touchable
        aria-label={formatCount(post.commentCount, 'comment')}
        onPress={onOpenComments}
        style={[styles.button, styles.commentsButton]}
      >
        <MessageCircle size={ICON_SIZE} color={colors.textSecondary} />
        <AppText variant="bodyStrong" color="textSecondary">
          {post.commentCount}
        </AppText>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.md },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
  },
  commentsButton: { flex: 1 },
});
