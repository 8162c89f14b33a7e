import { useScrollToTop } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useRef, type ReactElement } from 'react';
import type { FlatList } from 'react-native';

import { Button } from '@/components/common/Button';
import { LoadErrorCard } from '@/components/common/LoadErrorCard';
import { StateCard } from '@/components/common/StateCard';
import type { PagedQuery } from '@/hooks/community/usePagedQuery';
import { usePublishListener } from '@/hooks/community/usePublishListener';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Post } from '@/services/community/types';

import { ContentSkeleton } from './ContentSkeleton';
import { PagedList } from './PagedList';
import { PostCard } from './PostCard';

/** New posts do not move the visible post, unless the list is at its top. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 40 };

interface FeedListProps {
  feed: PagedQuery<Post>;
  onOpenMenu: (post: Post) => void;
  onCompose: () => void;
}

export const FeedList = ({ feed, onOpenMenu, onCompose }: FeedListProps): ReactElement => {
  const navigation = useAppNavigation();
  const listRef = useRef<FlatList<Post>>(null);
  const openPost = useCallback(
    (post: Post) => navigation.navigate('PostDetail', { postId: post.id }),
    [navigation],
  );

  useScrollToTop(listRef);
  usePublishListener(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }));

  return (
    <PagedList
      ref={listRef}
      testID="feed"
      query={feed}
      renderItem={({ item }) => (
        <PostCard
          post={item}
          isInFeed
          isReadOnly={feed.isOffline}
          onOpenMenu={onOpenMenu}
          onOpenComments={openPost}
        />
      )}
      initialNumToRender={3}
      maxToRenderPerBatch={4}
      windowSize={7}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      loadingState={<ContentSkeleton label="Loading posts" hasPhoto />}
      errorState={
        <LoadErrorCard
          subject="the community"
          isRetrying={feed.isFetching}
          onRetry={feed.refetchLoadedPages}
        />
      }
      emptyState={
        <StateCard
          icon={Users}
          title="No posts yet"
          message="Share a walk, a meal or a small win to get things started."
        >
          <Button label="Write the first post" onPress={onCompose} />
        </StateCard>
      }
    />
  );
};
