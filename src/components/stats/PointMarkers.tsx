import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { createDotPath, type ChartPoint } from '@/domain/statistics/chartPaths';
import { useTheme } from '@/theme';

/** More points are drawn as one path of small dots, which bounds the number of elements. */
const MAX_CIRCLE_COUNT = 40;
const MAX_LARGE_CIRCLE_COUNT = 12;

interface PointMarkersProps {
  points: ChartPoint[];
}

export const PointMarkers = ({ points }: PointMarkersProps): ReactNode => {
  const color = useTheme().colors.accent;
  if (points.length > MAX_CIRCLE_COUNT) {
    return <Path d={createDotPath(points)} stroke={color} strokeWidth={3} strokeLinecap="round" />;
  }

  const radius = points.length > MAX_LARGE_CIRCLE_COUNT ? 2.5 : 3.5;
  return points.map(({ x, y }, index) => (
    <Circle key={index} testID="chart-point" cx={x} cy={y} r={radius} fill={color} />
  ));
};
