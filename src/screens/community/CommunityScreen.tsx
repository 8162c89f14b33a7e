import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { FeedList } from '@/components/community/FeedList';
import { OfflineNotice } from '@/components/community/OfflineNotice';
import { PostMenu } from '@/components/community/PostMenu';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { useContentMenu } from '@/hooks/community/useContentMenu';
import { useFeed } from '@/hooks/community/useFeed';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Post } from '@/services/community/types';

export const CommunityScreen = (): ReactElement => {
  const navigation = useAppNavigation();
  const feed = useFeed();
  const { menuState, openMenu } = useContentMenu<Post>();
  const openComposer = (): void => navigation.navigate('ComposePost');

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <TabHeader title="Community">
            <Button
              label="Post"
              accessibilityLabel="New post"
              icon={SquarePen}
              size="compact"
              isDisabled={feed.isOffline}
              onPress={openComposer}
            />
          </TabHeader>
          {feed.isOffline && feed.items ? (
            <OfflineNotice
              message="Saved posts are read-only."
              isRetrying={feed.isFetching}
              onRetry={feed.refetchLoadedPages}
            />
          ) : null}
        </>
      }
    >
      <FeedList feed={feed} onOpenMenu={openMenu} onCompose={openComposer} />
      {menuState ? <PostMenu key={menuState.item.id} {...menuState} /> : null}
    </Screen>
  );
};
