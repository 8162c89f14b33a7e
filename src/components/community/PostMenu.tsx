import type { ReactElement } from 'react';

import type { MenuState } from '@/hooks/community/useContentMenu';
import { useDeletePost, useEditPost } from '@/hooks/community/usePostMutations';
import type { Post } from '@/services/community/types';

import { ContentMenu } from './ContentMenu';
import { ReportSheet } from './ReportSheet';

interface PostMenuProps extends MenuState<Post> {
  /** Called after the post was deleted or reported, or its author was blocked. */
  onPostRemoved?: () => void;
}

export const PostMenu = ({ onPostRemoved, ...menuState }: PostMenuProps): ReactElement => {
  const { item: post, step, onStepChange } = menuState;
  const editMutation = useEditPost(post.id);
  const deleteMutation = useDeletePost(post.id);

  function handleRemoval(): void {
    onStepChange('closed');
    onPostRemoved?.();
  }

  return (
    <>
      <ContentMenu
        noun="post"
        editMutation={editMutation}
        deleteMutation={deleteMutation}
        onRemoved={handleRemoval}
        {...menuState}
      />
      <ReportSheet
        postId={post.id}
        isVisible={step === 'report'}
        onReported={handleRemoval}
        onCancel={() => onStepChange('closed')}
      />
    </>
  );
};
