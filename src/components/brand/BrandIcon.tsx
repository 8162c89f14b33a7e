import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { BRAND_COLORS, LIGHT_COLORS } from '@/theme';

interface BrandIconProps {
  size?: number;
  /** True on the brand gradient, where the tile is translucent. */
  isOnBrand?: boolean;
}

export const BrandIcon = ({ size = 72, isOnBrand = false }: BrandIconProps): ReactElement => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 72 72" strokeLinecap="round">
    <Rect
      width={72}
      height={72}
      rx={22}
      fill={isOnBrand ? LIGHT_COLORS.onBrandTint : BRAND_COLORS.buttonGradient[0]}
    />
    <Path
      d="M16 44a20 20 0 0 1 40 0"
      fill="none"
      stroke={BRAND_COLORS.activeTick}
      strokeWidth={6}
    />
    <Path d="M36 46l7-12" stroke={LIGHT_COLORS.onBrand} strokeWidth={5} />
    <Circle cx={36} cy={46} r={5.5} fill={LIGHT_COLORS.onBrand} />
  </Svg>
);
