import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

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
  const { data: draft, isError, refetch } = useDraftQuery();
  const isFocused = useIsFocused();
  const [isPublished, setIsPublished] = useState(false);

  usePublishListener(() => setIsPublished(true));
  // The upload can end while another screen covers this one.
  useEffect(() => {
    if (isPublished && isFocused) navigation.goBack();
  }, [isPublished, isFocused, navigation]);

  if (draft) return <PostComposer initialDraft={draft} />;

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
