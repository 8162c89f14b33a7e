import type { ReactElement } from 'react';

import { MAX_POST_LENGTH } from '@/domain/community/contentRules';
import type { ContentMenuProps } from '@/hooks/community/useContentMenu';
import { useDeletePost, useEditPost } from '@/hooks/community/usePostMutations';
import type { Post } from '@/services/community/types';

import { BlockAuthorDialog } from './BlockAuthorDialog';
import { ContentOptionsSheet } from './ContentOptionsSheet';
import { EditTextSheet } from './EditTextSheet';
import { MutationDialog } from './MutationDialog';
import { ReportSheet } from './ReportSheet';

interface PostMenuProps extends ContentMenuProps<Post> {
  /** Called after the post was deleted or reported, or its author was blocked. */
  onPostRemoved?: () => void;
}

export const PostMenu = ({ onPostRemoved, ...menuProps }: PostMenuProps): ReactElement => {
  const { item: post, step, onStepChange } = menuProps;
  const editMutation = useEditPost(post.id);
  const deleteMutation = useDeletePost(post.id);
  const closeMenu = (): void => onStepChange('closed');

  function handleRemoval(): void {
    closeMenu();
    onPostRemoved?.();
  }

  return (
    <>
      <ContentOptionsSheet noun="post" {...menuProps} />
      <EditTextSheet
        noun="post"
        savedText={post.text}
        maxLength={MAX_POST_LENGTH}
        mutation={editMutation}
        isVisible={step === 'edit'}
        onClose={closeMenu}
      />
      <MutationDialog
        title="Delete this post?"
        message="Its photos, likes and comments are deleted too. This can’t be undone."
        confirmLabel="Delete"
        mutation={deleteMutation}
        isVisible={step === 'delete'}
        onSuccess={handleRemoval}
        onCancel={closeMenu}
      />
      <ReportSheet
        postId={post.id}
        isVisible={step === 'report'}
        onReported={handleRemoval}
        onCancel={closeMenu}
      />
      <BlockAuthorDialog
        content={post}
        isVisible={step === 'block'}
        onSuccess={handleRemoval}
        onCancel={closeMenu}
      />
    </>
  );
};
