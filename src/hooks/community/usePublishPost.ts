import { useIsMutating } from '@tanstack/react-query';

import type { PostDraft } from '@/domain/community/contentRules';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { publishDraft } from '@/services/community/publishDraft';
import { playHaptic } from '@/services/haptics';
import { usePublishStore } from '@/store/publishStore';
import { showErrorToast } from '@/store/toastStore';

import { useCommunityMutationOptions } from './useCommunityMutation';
import { useCommunityServices } from './useCommunityServices';

const MUTATION_KEY = ['publishPost'];

interface PublishControl {
  /** Also true for an upload that an earlier visit to the screen started. */
  isPublishing: boolean;
  error: Error | null;
  publishPost: (draft: PostDraft) => void;
  clearError: () => void;
}

function setUploadProgress(uploadProgress: number): void {
  usePublishStore.setState({ uploadProgress });
}

/** Calls `onPublished` even if the calling screen was closed during the upload. */
export function usePublishPost(onPublished?: () => void): PublishControl {
  const navigation = useAppNavigation();
  const services = useCommunityServices();
  const isPublishing = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
  const options = useCommunityMutationOptions({
    mutationKey: MUTATION_KEY,
    sendRequest: (_, draft: PostDraft) => publishDraft(services, draft, setUploadProgress),
    updateCache: (cache, post) => cache.addPost(post),
    successMessage: 'Post published',
    onSuccess: (post) => {
      playHaptic('success');
      usePublishStore.setState({ lastPublishedPostId: post.id });
      onPublished?.();
    },
    onError: () => {
      if (!navigation.isFocused()) showErrorToast('Publishing didn’t finish. Your draft is saved.');
    },
  });
  const { mutate, error, reset } = useExclusiveMutation({
    ...options,
    onMutate: () => setUploadProgress(0),
  });

  function clearError(): void {
    // Resetting a pending mutation would also discard its later error.
    if (error) reset();
  }

  return { isPublishing, error, publishPost: mutate, clearError };
}
