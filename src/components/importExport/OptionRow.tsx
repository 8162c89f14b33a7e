import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { OptionSheet, type SheetOption } from '@/components/form/OptionSheet';
import type { IconComponent } from '@/types/icon';

interface OptionRowProps {
  title: string;
  icon: IconComponent;
  options: readonly SheetOption[];
  selectedId: string;
  onSelect: (optionId: string) => void;
}

/** A row that shows the selected option and opens a sheet with all of them. */
export const OptionRow = ({ icon, ...sheetProps }: OptionRowProps): ReactElement => {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { title, options, selectedId } = sheetProps;

  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        value={options.find(({ id }) => id === selectedId)?.title}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        {...sheetProps}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};
