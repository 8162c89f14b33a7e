import type { ReactElement, Ref } from 'react';
import { FlatList, RefreshControl, StyleSheet, View, type FlatListProps } from 'react-native';

import { Button } from '@/components/common/Button';
import type { PagedQuery } from '@/hooks/community/usePagedQuery';
import { usePullToRefresh } from '@/hooks/community/usePullToRefresh';
import { useBottomInset } from '@/hooks/useBottomInset';
import { SPACING } from '@/theme';

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data' | 'onRefresh'> {
  query: PagedQuery<Item>;
  /** Defaults to `query.refetchFirstPage`. */
  onRefresh?: () => Promise<unknown>;
  /** If false, only the "Load more" button loads the next page. */
  loadsOnScroll?: boolean;
  loadingState: ReactElement;
  errorState: ReactElement;
  emptyState: ReactElement;
  ref?: Ref<FlatList<Item>>;
}

const ItemSeparator = (): ReactElement => <View style={styles.separator} />;

/** A virtualized list with pull to refresh that loads the next page as its end comes near. */
export function PagedList<Item>({
  query,
  onRefresh = query.refetchFirstPage,
  loadsOnScroll = true,
  loadingState,
  errorState,
  emptyState,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const paddingBottom = useBottomInset();
  const refreshProps = usePullToRefresh(onRefresh);
  const unloadedState = query.isOffline ? errorState : loadingState;

  return (
    <FlatList
      data={query.items}
      refreshControl={<RefreshControl {...refreshProps} />}
      onEndReached={loadsOnScroll && !query.isOffline ? query.loadNextPage : undefined}
      ItemSeparatorComponent={ItemSeparator}
      ListEmptyComponent={query.items ? emptyState : unloadedState}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            label="Load more"
            variant="text"
            isLoading={query.isFetching}
            onPress={query.loadNextPage}
          />
        ) : null
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      tabIndex={0}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  separator: { height: SPACING.md },
});
