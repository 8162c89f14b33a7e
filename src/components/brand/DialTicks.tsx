import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { clampNumber } from '@/domain/units/rounding';
import { BRAND_COLORS, LIGHT_COLORS } from '@/theme';

const VIEW_BOX = '-152 -152 304 196';
const OUTER_RADIUS = 147;
const SWEEP_RADIANS = (208 * Math.PI) / 180;
const TICK_INTERVAL_COUNT = 60;
const MAJOR_TICK_INTERVAL = 5;

/** Returns the SVG path of a radial line at `position`, from 0 (left end) to 1 (right end). */
function createRadialPath(position: number, length: number): string {
  const angle = (position - 0.5) * SWEEP_RADIANS;
  const formatPoint = (radius: number): string =>
    `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
  return `M${formatPoint(OUTER_RADIUS)}L${formatPoint(OUTER_RADIUS - length)}`;
}

const TICK_PATHS = Array.from({ length: TICK_INTERVAL_COUNT + 1 }, (_, index) =>
  createRadialPath(index / TICK_INTERVAL_COUNT, index % MAJOR_TICK_INTERVAL === 0 ? 16 : 9),
);

interface DialTicksProps {
  /** The needle's position from 0 to 1, or null for no needle. */
  position: number | null;
}

/** Fills its parent, keeping its aspect ratio. */
export const DialTicks = ({ position }: DialTicksProps): ReactElement => {
  const needlePosition = clampNumber(position ?? 0, 0, 1);
  const activeTickCount = Math.floor(needlePosition * TICK_INTERVAL_COUNT) + 1;

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={VIEW_BOX}
      strokeLinecap="round"
      strokeWidth={2}
    >
      <Path d={TICK_PATHS.join('')} stroke={BRAND_COLORS.inactiveTick} />
      {position === null ? null : (
        <>
          <Path
            d={TICK_PATHS.slice(0, activeTickCount).join('')}
            stroke={BRAND_COLORS.activeTick}
          />
          <Path
            d={createRadialPath(needlePosition, 27)}
            stroke={LIGHT_COLORS.onBrand}
            strokeWidth={4}
          />
        </>
      )}
    </Svg>
  );
};
