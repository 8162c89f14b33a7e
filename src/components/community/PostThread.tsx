import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type FlatList, type TextInput } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useComments } from '@/hooks/community/useComments';
import { useContentMenu } from '@/hooks/community/useContentMenu';
import { useScrollToEnd } from '@/hooks/community/useScrollToEnd';
import type { Post, PostComment } from '@/services/community/types';
import { SPACING } from '@/theme';

import { CommentBox } from './CommentBox';
import { CommentMenu } from './CommentMenu';
import { CommentRow } from './CommentRow';
import { ContentSkeleton } from './ContentSkeleton';
import { OfflineNotice } from './OfflineNotice';
import { PagedList } from './PagedList';
import { PostCard } from './PostCard';

interface PostThreadProps {
  post: Post;
  isOffline: boolean;
  onRefreshPost: () => Promise<unknown>;
  onOpenPostMenu: (post: Post) => void;
}

/** A post with its comments and the comment box. */
export const PostThread = ({
  post,
  isOffline,
  onRefreshPost,
  onOpenPostMenu,
}: PostThreadProps): ReactElement => {
  const comments = useComments(post.id);
  const { menuState, openMenu } = useContentMenu<PostComment>();
  const listRef = useRef<FlatList<PostComment>>(null);
  const inputRef = useRef<TextInput>(null);
  const { requestScroll, handleContentSizeChange } = useScrollToEnd(listRef);
  const [hasSentComment, setHasSentComment] = useState(false);
  const refreshThread = (): Promise<unknown> =>
    Promise.all([onRefreshPost(), comments.refetchLoadedPages()]);

  function handleCommentSent(): void {
    setHasSentComment(true);
    requestScroll();
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader title="Post" />
          {isOffline ? (
            <OfflineNotice
              message="Showing the saved post."
              isRetrying={comments.isFetching}
              onRetry={refreshThread}
            />
          ) : null}
        </>
      }
      footer={
        <CommentBox
          postId={post.id}
          isOffline={isOffline}
          inputRef={inputRef}
          onSent={handleCommentSent}
        />
      }
    >
      <PagedList
        ref={listRef}
        testID="comments"
        query={comments}
        onRefresh={refreshThread}
        // Each further page is inserted before the new comment, which would move it off screen.
        loadsOnScroll={!hasSentComment}
        onContentSizeChange={handleContentSizeChange}
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => (
          <CommentRow comment={item} isReadOnly={isOffline} onOpenMenu={openMenu} />
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <PostCard
              post={post}
              isReadOnly={isOffline}
              onOpenMenu={onOpenPostMenu}
              onOpenComments={() => inputRef.current?.focus()}
            />
            <SectionHeader title="Comments" />
          </View>
        }
        loadingState={<ContentSkeleton label="Loading comments" />}
        errorState={
          <View style={styles.error}>
            <AppText color="textSecondary">We couldn’t load the comments.</AppText>
            <Button
              label="Try again"
              variant="secondary"
              icon={RotateCw}
              isLoading={comments.isFetching}
              onPress={refreshThread}
            />
          </View>
        }
        emptyState={
          <AppText color="textSecondary">
            No comments yet. Be the first to say something kind.
          </AppText>
        }
      />
      {menuState ? <CommentMenu key={menuState.item.id} {...menuState} /> : null}
    </Screen>
  );
};

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.lg, paddingBottom: SPACING.sm },
  error: { gap: SPACING.md },
});
