import type { ReactElement } from 'react';

import { useDeleteComment, useEditComment } from '@/hooks/community/useCommentMutations';
import type { MenuState } from '@/hooks/community/useContentMenu';
import type { PostComment } from '@/services/community/types';

import { ContentMenu } from './ContentMenu';

export const CommentMenu = (menuState: MenuState<PostComment>): ReactElement => {
  const { item: comment, onStepChange } = menuState;
  const editMutation = useEditComment(comment.id);
  const deleteMutation = useDeleteComment(comment);

  return (
    <ContentMenu
      noun="comment"
      editMutation={editMutation}
      deleteMutation={deleteMutation}
      onRemoved={() => onStepChange('closed')}
      {...menuState}
    />
  );
};
