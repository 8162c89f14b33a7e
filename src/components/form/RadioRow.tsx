import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { RowContent, type RowContentProps } from '@/components/common/RowContent';
import { Touchable } from '@/components/common/Touchable';
import { playHaptic } from '@/services/haptics';
import { useTheme } from '@/theme';

interface RadioRowProps extends Omit<RowContentProps, 'children'> {
  isSelected: boolean;
  onSelect: () => void;
}

/** A row of a `ListGroup` whose role is `radiogroup`. */
export const RadioRow = ({
  isSelected,
  onSelect,
  ...contentProps
}: RadioRowProps): ReactElement => {
  const { colors } = useTheme();

  function handlePress(): void {
    playHaptic('selection');
    onSelect();
  }

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={handlePress}>
      <RowContent {...contentProps}>
        {isSelected ? (
          <CircleCheck size={23} color={colors.accent} />
        ) : (
          <Circle size={23} color={colors.borderStrong} />
        )}
      </RowContent>
    </Touchable>
  );
};
