import type { PathProps } from 'react-native-svg';

import type { Theme } from '@/theme';

export type LineKind = 'average' | 'gap' | 'trend' | 'goal';

/** Returns the SVG stroke of each line, for the chart and its legend. */
export function getLineStyles({ colors, isDark }: Theme): Record<LineKind, PathProps> {
  const line: PathProps = {
    fill: 'none',
    stroke: colors.accent,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
  return {
    average: { ...line, strokeWidth: 2 },
    gap: { ...line, strokeWidth: 1.5, strokeDasharray: [0.5, 5] },
    trend: { ...line, strokeWidth: 6, strokeOpacity: isDark ? 0.38 : 0.28 },
    goal: { ...line, stroke: colors.textSecondary, strokeWidth: 1.5, strokeDasharray: [4, 6] },
  };
}
