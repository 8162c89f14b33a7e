import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import type { Post } from '@/services/community/types';
import { SPACING } from '@/theme';

import { ContentHeader } from './ContentHeader';
import { ContentText } from './ContentText';
import { PhotoCarousel } from './PhotoCarousel';
import { PostReactions } from './PostReactions';
import { PostSummary } from './PostSummary';

interface PostCardProps {
  post: Post;
  isReadOnly: boolean;
  isInFeed?: boolean;
  onOpenMenu: (post: Post) => void;
  onOpenComments: (post: Post) => void;
}

export const PostCard = memo(function PostCard({
  post,
  isReadOnly,
  isInFeed = false,
  onOpenMenu,
  onOpenComments,
}: PostCardProps): ReactElement {
  const openComments = (): void => onOpenComments(post);

  return (
    <Card role="article" style={styles.card}>
      <ContentHeader
        content={post}
        noun="post"
        isReadOnly={isReadOnly}
        onOpenMenu={() => onOpenMenu(post)}
      />
      <PhotoCarousel paths={post.photos} isOffline={isReadOnly} />
      <View>
        {isInFeed ? (
          <PostSummary text={post.text} onOpenPost={openComments} />
        ) : (
          <ContentText text={post.text} />
        )}
        <PostReactions post={post} isReadOnly={isReadOnly} onOpenComments={openComments} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingTop: 14, paddingBottom: SPACING.xs },
});
