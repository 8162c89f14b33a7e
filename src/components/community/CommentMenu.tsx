import type { ReactElement } from 'react';

import { MAX_COMMENT_LENGTH } from '@/domain/community/contentRules';
import { useDeleteComment, useEditComment } from '@/hooks/community/useCommentMutations';
import type { ContentMenuProps } from '@/hooks/community/useContentMenu';
import type { PostComment } from '@/services/community/types';

import { BlockAuthorDialog } from './BlockAuthorDialog';
import { ContentOptionsSheet } from './ContentOptionsSheet';
import { EditTextSheet } from './EditTextSheet';
import { MutationDialog } from './MutationDialog';

export const CommentMenu = (menuProps: ContentMenuProps<PostComment>): ReactElement => {
  const { item: comment, step, onStepChange } = menuProps;
  const editMutation = useEditComment(comment.id);
  const deleteMutation = useDeleteComment(comment);
  const closeMenu = (): void => onStepChange('closed');

  return (
    <>
      <ContentOptionsSheet noun="comment" {...menuProps} />
      <EditTextSheet
        noun="comment"
        savedText={comment.text}
        maxLength={MAX_COMMENT_LENGTH}
        mutation={editMutation}
        isVisible={step === 'edit'}
        onClose={closeMenu}
      />
      <MutationDialog
        title="Delete this comment?"
        message="This can’t be undone."
        confirmLabel="Delete"
        mutation={deleteMutation}
        isVisible={step === 'delete'}
        onSuccess={closeMenu}
        onCancel={closeMenu}
      />
      <BlockAuthorDialog
        content={comment}
        isVisible={step === 'block'}
        onSuccess={closeMenu}
        onCancel={closeMenu}
      />
    </>
  );
};
