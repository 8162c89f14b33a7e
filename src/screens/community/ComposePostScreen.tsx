import type { ReactElement } from 'react';

import { ErrorCard } from '@/components/common/ErrorCard';
import { ContentSkeleton } from '@/components/community/ContentSkeleton';
import { PostComposer } from '@/components/community/PostComposer';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useDraftQuery } from '@/hooks/community/useDraftQuery';
import { usePublishListener } from '@/hooks/community/usePublishListener';
import type { StackScreenProps } from '@/types/navigation';

export const ComposePostScreen = ({
  navigation,
}: StackScreenProps<'ComposePost'>): ReactElement => {
  const { data, isError, refetch } = useDraftQuery();
  usePublishListener(() => navigation.goBack());

  if (data) return <PostComposer initialDraft={data.draft} isFirstPost={data.isFirstPost} />;

  return (
    <Screen header={<ScreenHeader title="New post" />}>
      {isError ? (
        <ErrorCard message="We couldn’t open your draft." onRetry={refetch} />
      ) : (
        <ContentSkeleton label="Loading your draft" cardCount={1} hasPhoto />
      )}
    </Screen>
  );
};
