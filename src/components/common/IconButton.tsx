import type { ReactElement } from 'react';

import { MIN_TOUCH_SIZE, RADIUS, createStylesHook, type ColorRole } from '@/theme';
import type { IconComponent } from '@/types/icon';

import { AppIcon } from './AppIcon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'plain';
  color?: ColorRole;
  isDisabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = 'text',
  isDisabled = false,
}: IconButtonProps): ReactElement => {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'outlined' && styles.outlined]}
    >
      <AppIcon icon={icon} size={20} color={color} />
    </Touchable>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
}));
