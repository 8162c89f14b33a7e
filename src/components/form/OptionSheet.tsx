import type { ReactElement, ReactNode } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import type { RowContentProps } from '@/components/common/RowContent';
import { Sheet } from '@/components/overlay/Sheet';
import { ProfileAvatar } from '@/components/profiles/ProfileAvatar';
import type { Profile } from '@/types/profile';

import { RadioRow } from './RadioRow';

/** Equals the size of an `IconTile`, so that the titles of both kinds of row align. */
export const ROW_AVATAR_SIZE = 36;

export interface SheetOption extends Omit<RowContentProps, 'children'> {
  id: string;
}

interface OptionSheetProps {
  title: string;
  subtitle?: string;
  options: readonly SheetOption[];
  selectedId: string | undefined;
  isVisible: boolean;
  onSelect: (optionId: string) => void;
  onClose: () => void;
  footer?: ReactNode;
}

export function toProfileOption(profile: Profile): SheetOption {
  return {
    id: profile.id,
    title: profile.name,
    leading: <ProfileAvatar profile={profile} size={ROW_AVATAR_SIZE} />,
  };
}

export const OptionSheet = ({
  options,
  selectedId,
  onSelect,
  ...sheetProps
}: OptionSheetProps): ReactElement => {
  function handleSelect(optionId: string): void {
    onSelect(optionId);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <ListGroup role="radiogroup">
        {options.map(({ id, ...contentProps }) => (
          <RadioRow
            key={id}
            {...contentProps}
            isSelected={id === selectedId}
            onSelect={() => handleSelect(id)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
};
