import type { ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';

import type { ChartGeometry, GoalPosition } from '@/domain/statistics/chartGeometry';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { FONT_FAMILY, useTheme } from '@/theme';

import { getLineStyles } from './lineStyles';

const LABEL_OFFSET_Y = 6;
const MIN_LABEL_CLEARANCE = 40;

const LABEL_SUFFIXES: Record<GoalPosition, string> = {
  inside: '',
  above: ', further up ↑',
  below: ', further down ↓',
};

interface GoalLineProps {
  geometry: ChartGeometry;
  goalKg: number;
}

/** The dashed SVG line. Its label is at the end that is further from the points. */
export const GoalLine = ({
  geometry: { plot, points, goalLine },
  goalKg,
}: GoalLineProps): ReactElement | null => {
  const theme = useTheme();
  const formatter = useUnitFormatter();
  if (goalLine === null) return null;

  const getClearance = (index: number): number => Math.abs((points.at(index)?.y ?? 0) - goalLine.y);
  const isRightHalfEmpty = points.every(({ x }) => x < (plot.left + plot.right) / 2);
  const isLeftClear = getClearance(0) >= Math.min(MIN_LABEL_CLEARANCE, getClearance(-1));
  const isLabelLeft = isLeftClear && !isRightHalfEmpty;

  return (
    <>
      <Path d={`M${plot.left},${goalLine.y}H${plot.right}`} {...getLineStyles(theme).goal} />
      <Text
        x={isLabelLeft ? plot.left : plot.right}
        y={goalLine.y - LABEL_OFFSET_Y}
        textAnchor={isLabelLeft ? 'start' : 'end'}
        fill={theme.colors.textSecondary}
        fontFamily={FONT_FAMILY.semibold}
        fontSize={11}
      >
        {`Goal ${formatter.formatWeight(goalKg)}${LABEL_SUFFIXES[goalLine.position]}`}
      </Text>
    </>
  );
};
