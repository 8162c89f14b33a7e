import EyeOff from 'lucide-react-native/icons/eye-off';
import { Fragment, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { LoadErrorCard } from '@/components/common/LoadErrorCard';
import { StateCard } from '@/components/common/StateCard';
import { ContentSkeleton } from '@/components/community/ContentSkeleton';
import { PostMenu } from '@/components/community/PostMenu';
import { PostThread } from '@/components/community/PostThread';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useContentMenu } from '@/hooks/community/useContentMenu';
import { usePost } from '@/hooks/community/usePost';
import type { Post } from '@/services/community/types';
import type { StackScreenProps } from '@/types/navigation';

export const PostDetailScreen = ({
  navigation,
  route,
}: StackScreenProps<'PostDetail'>): ReactElement => {
  const { post, isOffline, isFetching, refetchPost } = usePost(route.params.postId);
  const { menuState, openMenu } = useContentMenu<Post>();

  function renderPlaceholder(): ReactElement {
    if (post === null) {
      return (
        <StateCard
          icon={EyeOff}
          tone="neutral"
          title="This post is no longer available"
          message="It was deleted by its author, or hidden."
        >
          <Button
            label="Back to Community"
            variant="secondary"
            onPress={() => navigation.popTo('Tabs', { screen: 'Community' })}
          />
        </StateCard>
      );
    }
    if (isOffline)
      return <LoadErrorCard subject="this post" isRetrying={isFetching} onRetry={refetchPost} />;
    return <ContentSkeleton label="Loading the post" cardCount={1} hasPhoto />;
  }

  return (
    <Fragment key={route.params.postId}>
      {post ? (
        <PostThread
          post={post}
          isOffline={isOffline}
          onRefreshPost={refetchPost}
          onOpenPostMenu={openMenu}
        />
      ) : (
        <Screen header={<ScreenHeader title="Post" />}>{renderPlaceholder()}</Screen>
      )}
      {menuState ? (
        <PostMenu
          key={menuState.item.id}
          {...menuState}
          onPostRemoved={() => navigation.goBack()}
        />
      ) : null}
    </Fragment>
  );
};
