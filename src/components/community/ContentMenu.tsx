import type { ReactElement } from 'react';

import { MAX_COMMENT_LENGTH, MAX_POST_LENGTH } from '@/domain/community/contentRules';
import { useBlockAuthor } from '@/hooks/community/useBlocks';
import type { CommunityMutation } from '@/hooks/community/useCommunityMutation';
import type { MenuState } from '@/hooks/community/useContentMenu';
import type { Content } from '@/services/community/types';

import { ContentOptionsSheet } from './ContentOptionsSheet';
import { EditTextSheet } from './EditTextSheet';
import { MutationDialog } from './MutationDialog';

const MAX_LENGTHS = { post: MAX_POST_LENGTH, comment: MAX_COMMENT_LENGTH };
const DELETE_MESSAGES = {
  post: 'Its photos, likes and comments are deleted too. This can’t be undone.',
  comment: 'This can’t be undone.',
};

interface ContentMenuProps extends MenuState<Content> {
  noun: 'post' | 'comment';
  editMutation: CommunityMutation<string, Content>;
  deleteMutation: CommunityMutation;
  /** Called after the item was deleted or its author was blocked. Must close the menu. */
  onRemoved: () => void;
}

/** The options sheet of a post or comment, and its edit, delete and block steps. */
export const ContentMenu = ({
  noun,
  editMutation,
  deleteMutation,
  onRemoved,
  ...menuState
}: ContentMenuProps): ReactElement => {
  const { item, step, onStepChange } = menuState;
  const blockMutation = useBlockAuthor(item);
  const closeMenu = (): void => onStepChange('closed');

  return (
    <>
      <ContentOptionsSheet noun={noun} {...menuState} />
      <EditTextSheet
        noun={noun}
        savedText={item.text}
        maxLength={MAX_LENGTHS[noun]}
        mutation={editMutation}
        isVisible={step === 'edit'}
        onClose={closeMenu}
      />
      <MutationDialog
        title={`Delete this ${noun}?`}
        message={DELETE_MESSAGES[noun]}
        confirmLabel="Delete"
        mutation={deleteMutation}
        isVisible={step === 'delete'}
        onSuccess={onRemoved}
        onCancel={closeMenu}
      />
      <MutationDialog
        title={`Block ${item.authorName}?`}
        message="You won’t see each other’s posts or comments. You can undo this in Me, under Account."
        confirmLabel="Block"
        mutation={blockMutation}
        isVisible={step === 'block'}
        onSuccess={onRemoved}
        onCancel={closeMenu}
      />
    </>
  );
};
