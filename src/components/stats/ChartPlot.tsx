import { memo, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ChartGeometry } from '@/domain/statistics/chartGeometry';
import { BRAND_COLORS, useTheme } from '@/theme';

import { ChartAxes } from './ChartAxes';
import { GoalLine } from './GoalLine';
import { getLineStyles } from './lineStyles';
import { PointMarkers } from './PointMarkers';

const AREA_GRADIENT_ID = 'statsChartArea';
const AREA_GRADIENT = (
  <Defs>
    <LinearGradient id={AREA_GRADIENT_ID} x1="0" y1="0" x2="0" y2="1">
      <Stop offset="0" stopColor={BRAND_COLORS.activeTick} stopOpacity={0.32} />
      <Stop offset="1" stopColor={BRAND_COLORS.activeTick} stopOpacity={0} />
    </LinearGradient>
  </Defs>
);

interface ChartPlotProps {
  geometry: ChartGeometry;
  goalKg: number | null;
}

/** The static part of the chart, which does not render again while the user drags. */
export const ChartPlot = memo(function ChartPlot({
  geometry,
  goalKg,
}: ChartPlotProps): ReactElement {
  const lineStyles = getLineStyles(useTheme());

  return (
    <Svg width="100%" height="100%">
      {AREA_GRADIENT}
      <ChartAxes geometry={geometry} />
      <Path d={geometry.areaPath} fill={`url(#${AREA_GRADIENT_ID})`} />
      <Path d={geometry.trendPath} {...lineStyles.trend} />
      <Path d={geometry.gapPath} {...lineStyles.gap} />
      <Path d={geometry.linePath} {...lineStyles.average} />
      {goalKg === null ? null : <GoalLine geometry={geometry} goalKg={goalKg} />}
      <PointMarkers points={geometry.points} />
    </Svg>
  );
});
