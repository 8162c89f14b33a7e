import type { ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';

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
  const gridPath = valueTicks.map(({ y }) => `M${plot.left},${y}H${plot.right}`).join('');

  return (
    <G fill={colors.textMuted} fontFamily={FONT_FAMILY.regular} fontSize={11}>
      <Path d={gridPath} stroke={colors.border} />
      {valueTicks.map(({ y, label }, index) => (
        <Text key={index} x={plot.right + VALUE_LABEL_OFFSET.x} y={y + VALUE_LABEL_OFFSET.y}>
          {label}
        </Text>
      ))}
      {timeTicks.map(({ x, label }, index) => (
        <Text key={index} x={x} y={plot.bottom + TIME_LABEL_OFFSET_Y} textAnchor="middle">
          {label}
        </Text>
      ))}
    </G>
  );
};
