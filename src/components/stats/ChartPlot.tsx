import { memo, type ReactElement } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ChartGeometry } from '@/domain/statistics/chartGeometry';
import { BRAND_COLORS, useTheme } from '@/theme';

import { ChartAxes } from './ChartAxes';
import { GoalLine } from './GoalLine';
import { getLineStyles } from './lineStyles';

const AREA_GRADIENT_ID = 'statsChartArea';

interface ChartPlotProps {
  geometry: ChartGeometry;
  goalKg: number | null;
}

function getPointRadius(pointCount: number): number {
  if (pointCount <= 12) return 3.5;
  return pointCount <= 40 ? 2.5 : 1.25;
}

/** The static part of the chart, which does not render again while the user drags. */
export const ChartPlot = memo(function ChartPlot({
  geometry,
  goalKg,
}: ChartPlotProps): ReactElement {
  const theme = useTheme();
  const lineStyles = getLineStyles(theme);
  const radius = getPointRadius(geometry.points.length);

  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id={AREA_GRADIENT_ID} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={BRAND_COLORS.activeTick} stopOpacity={0.32} />
          <Stop offset="1" stopColor={BRAND_COLORS.activeTick} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <ChartAxes geometry={geometry} />
      <Path d={geometry.areaPath} fill={`url(#${AREA_GRADIENT_ID})`} />
      <Path d={geometry.trendPath} {...lineStyles.trend} />
      <Path d={geometry.gapPath} {...lineStyles.gap} />
      <Path d={geometry.linePath} {...lineStyles.average} />
      {goalKg === null ? null : <GoalLine geometry={geometry} goalKg={goalKg} />}
      {geometry.points.map(({ x, y }, index) => (
        <Circle
          key={index}
          testID="chart-point"
          cx={x}
          cy={y}
          r={radius}
          fill={theme.colors.accent}
        />
      ))}
    </Svg>
  );
});
