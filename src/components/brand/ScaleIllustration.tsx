import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { BRAND_COLORS, LIGHT_COLORS, useTheme } from '@/theme';

const ELECTRODE_CENTERS = [
  [52, 68],
  [96, 68],
  [52, 98],
  [96, 98],
];

interface ScaleIllustrationProps {
  size?: number;
}

export const ScaleIllustration = ({ size = 148 }: ScaleIllustrationProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 148 148">
      <Circle cx={74} cy={74} r={74} fill={colors.accentTint} />
      <Rect
        x={32}
        y={32}
        width={84}
        height={84}
        rx={19}
        fill={LIGHT_COLORS.surface}
        stroke={LIGHT_COLORS.border}
      />
      <Rect x={61} y={41} width={26} height={12} rx={4} fill={BRAND_COLORS.dialGradient[0]} />
      <Path
        d="M67 47h3m2.5 0h3m2.5 0h3"
        stroke={BRAND_COLORS.activeTick}
        strokeWidth={1.4}
        strokeLinecap="round"
      />
      {ELECTRODE_CENTERS.map(([x, y]) => (
        <Circle
          key={`${x},${y}`}
          cx={x}
          cy={y}
          r={8.5}
          fill={LIGHT_COLORS.accentTint}
          stroke={LIGHT_COLORS.borderStrong}
          strokeWidth={0.6}
        />
      ))}
    </Svg>
  );
};
