import type { ReactElement } from 'react';
import { G, Line, Text } from 'react-native-svg';

import type { ChartGeometry } from '@/domain/statistics/chartGeometry';
import { FONT_FAMILY, useTheme } from '@/theme';

const VALUE_LABEL_OFFSET = { x: 12, y: 4 };
const TIME_LABEL_OFFSET_Y = 20;

interface ChartAxesProps {
  geometry: ChartGeometry;
}

/** SVG grid lines, with value labels to the right of the plot and time labels below it. */
export const ChartAxes = ({
  geometry: { plot, valueTicks, timeTicks },
}: ChartAxesProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <G fill={colors.textMuted} fontFamily={FONT_FAMILY.regular} fontSize={11}>
      {valueTicks.map(({ y, label }, index) => (
        <G key={index}>
          <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.border} />
          <Text x={plot.right + VALUE_LABEL_OFFSET.x} y={y + VALUE_LABEL_OFFSET.y}>
            {label}
          </Text>
        </G>
      ))}
      {timeTicks.map(({ x, label }, index) => (
        <Text key={index} x={x} y={plot.bottom + TIME_LABEL_OFFSET_Y} textAnchor="middle">
          {label}
        </Text>
      ))}
    </G>
  );
};
