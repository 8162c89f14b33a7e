import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { MODAL_DISMISS_DURATION_MS } from '@/hooks/useModalQueue';
import type { IconComponent } from '@/types/icon';

import { Sheet } from './Sheet';

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  isVisible: boolean;
  onClose: () => void;
}

export const ActionSheet = ({
  actions,
  onClose,
  ...sheetProps
}: ActionSheetProps): ReactElement => {
  function handleSelect(action: SheetAction): void {
    onClose();
    // iOS cannot present a system picker or share sheet while a modal is being dismissed.
    setTimeout(action.onPress, MODAL_DISMISS_DURATION_MS);
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={onClose}
      footer={<Button label="Cancel" variant="secondary" onPress={onClose} />}
    >
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            hasChevron={false}
            isDisabled={!sheetProps.isVisible}
            onPress={() => handleSelect(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
};
