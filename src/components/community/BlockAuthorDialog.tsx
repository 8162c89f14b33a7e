import type { ReactElement } from 'react';

import { useBlockAuthor } from '@/hooks/community/useBlocks';
import type { Content } from '@/services/community/types';

import { MutationDialog } from './MutationDialog';

interface BlockAuthorDialogProps {
  content: Content;
  isVisible: boolean;
  onSuccess: () => void;
  onCancel: () => void;
}

export const BlockAuthorDialog = ({
  content,
  ...dialogProps
}: BlockAuthorDialogProps): ReactElement => (
  <MutationDialog
    title={`Block ${content.authorName}?`}
    message="You won’t see each other’s posts or comments. You can undo this in Me, under Account."
    confirmLabel="Block"
    mutation={useBlockAuthor(content)}
    {...dialogProps}
  />
);
