import { toEpochDay, type BucketSize, type SeriesPoint } from './series';

/** Adjacent points that are further apart are separated by a gap. */
const MAX_CONNECTED_DAYS: Record<BucketSize, number> = { hour: 1, day: 7, month: 93 };

export interface ChartPoint extends SeriesPoint {
  x: number;
  y: number;
}

function formatCoordinates({ x, y }: Pick<ChartPoint, 'x' | 'y'>): string {
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}

/** Returns SVG path data: `linePath` is interrupted at each gap, and `gapPath` spans the gaps. */
export function createLinePaths(
  points: readonly ChartPoint[],
  bucketSize: BucketSize,
): { linePath: string; gapPath: string } {
  let linePath = '';
  let gapPath = '';
  points.forEach((point, index) => {
    const previous = points[index - 1];
    const coordinates = formatCoordinates(point);
    if (previous === undefined) {
      linePath += `M${coordinates}`;
    } else if (
      toEpochDay(point.date) - toEpochDay(previous.date) >
      MAX_CONNECTED_DAYS[bucketSize]
    ) {
      linePath += `M${coordinates}`;
      gapPath += `M${formatCoordinates(previous)}L${coordinates}`;
    } else {
      linePath += `L${coordinates}`;
    }
  });
  return { linePath, gapPath };
}

/** Returns SVG path data for the area between `points` and the horizontal line at `baselineY`. */
export function createAreaPath(points: readonly ChartPoint[], baselineY: number): string {
  const first = points[0];
  const last = points.at(-1);
  if (first === undefined || last === undefined) return '';
  const outline = [{ x: first.x, y: baselineY }, ...points, { x: last.x, y: baselineY }];
  return `M${outline.map(formatCoordinates).join('L')}Z`;
}

/** Returns SVG path data that a round line cap draws as a dot at each point. */
export function createDotPath(points: readonly ChartPoint[]): string {
  return points.map((point) => `M${formatCoordinates(point)}h0.01`).join('');
}

/** Returns the index of the point that is horizontally closest to `x`. */
export function findNearestPointIndex(points: readonly ChartPoint[], x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}
