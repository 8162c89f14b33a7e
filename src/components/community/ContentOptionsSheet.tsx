import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '@/components/overlay/ActionSheet';
import type { MenuState } from '@/hooks/community/useContentMenu';
import { useSession } from '@/hooks/useSession';
import type { Content } from '@/services/community/types';

interface ContentOptionsSheetProps extends MenuState<Content> {
  noun: 'post' | 'comment';
}

export const ContentOptionsSheet = ({
  item,
  noun,
  step,
  onStepChange,
}: ContentOptionsSheetProps): ReactElement => {
  const isAuthor = useSession().accountId === item.authorAccountId;

  const authorActions: SheetAction[] = [
    { title: `Edit ${noun}`, icon: Pencil, onPress: () => onStepChange('edit') },
    {
      title: `Delete ${noun}`,
      icon: Trash,
      isDestructive: true,
      onPress: () => onStepChange('delete'),
    },
  ];
  const reportAction: SheetAction = {
    title: 'Report post',
    icon: Flag,
    onPress: () => onStepChange('report'),
  };
  const blockAction: SheetAction = {
    title: `Block ${item.authorName}`,
    icon: Ban,
    isDestructive: true,
    onPress: () => onStepChange('block'),
  };
  const readerActions = noun === 'post' ? [reportAction, blockAction] : [blockAction];

  return (
    <ActionSheet
      title={isAuthor ? `Your ${noun}` : `${item.authorName}’s ${noun}`}
      actions={isAuthor ? authorActions : readerActions}
      isVisible={step === 'options'}
      onClose={() => onStepChange('closed')}
    />
  );
};
