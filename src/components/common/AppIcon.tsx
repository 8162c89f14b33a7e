import { memo, type ReactElement } from 'react';

import { useTheme, type ColorRole } from '@/theme';
import type { IconComponent } from '@/types/icon';

interface AppIconProps {
  icon: IconComponent;
  size: number;
  color: ColorRole;
}

/** Memoized, because each icon consists of several SVG elements. */
export const AppIcon = memo(function AppIcon({
  icon: Icon,
  size,
  color,
}: AppIconProps): ReactElement {
  return <Icon size={size} color={useTheme().colors[color]} />;
});
