import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { LoadErrorCard } from '@/components/common/LoadErrorCard';
import { StateCard } from '@/components/common/StateCard';
import { BlockedAuthorRow } from '@/components/community/BlockedAuthorRow';
import { ContentSkeleton } from '@/components/community/ContentSkeleton';
import { PagedList } from '@/components/community/PagedList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useBlockedAuthors } from '@/hooks/community/useBlocks';
import { SPACING } from '@/theme';

export const BlockedAuthorsScreen = (): ReactElement => {
  const authors = useBlockedAuthors();

  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Blocked people" />}>
      <PagedList
        query={authors}
        keyExtractor={(author) => author.accountId}
        renderItem={({ item }) => <BlockedAuthorRow author={item} />}
        ListHeaderComponent={
          authors.items?.length ? (
            <AppText color="textSecondary" style={styles.introduction}>
              You and these people don’t see each other’s posts or comments.
            </AppText>
          ) : null
        }
        loadingState={<ContentSkeleton label="Loading blocked people" />}
        errorState={
          <LoadErrorCard
            subject="the people you blocked"
            isRetrying={authors.isFetching}
            onRetry={authors.refetchLoadedPages}
          />
        }
        emptyState={
          <StateCard
            icon={Ban}
            title="You haven’t blocked anyone"
            message="To block someone, open the menu on one of their posts or comments."
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: { paddingBottom: SPACING.md },
});
