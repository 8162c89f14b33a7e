import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PostComment } from '@/services/community/types';
import { SPACING } from '@/theme';

import { AVATAR_GAP, ContentHeader } from './ContentHeader';
import { ContentText } from './ContentText';

const AVATAR_SIZE = 34;

interface CommentRowProps {
  comment: PostComment;
  isReadOnly: boolean;
  onOpenMenu: (comment: PostComment) => void;
}

export const CommentRow = memo(function CommentRow({
  comment,
  isReadOnly,
  onOpenMenu,
}: CommentRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <ContentHeader
        content={comment}
        noun="comment"
        avatarSize={AVATAR_SIZE}
        isReadOnly={isReadOnly}
        onOpenMenu={() => onOpenMenu(comment)}
      />
      <View style={styles.text}>
        <ContentText text={comment.text} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.xs },
  text: { marginLeft: AVATAR_SIZE + AVATAR_GAP },
});
