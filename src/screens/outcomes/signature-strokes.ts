import type { SignaturePoint } from '@/services/api';

/** Coordinates are fractions of the pad's width. */
export type Stroke = SignaturePoint[];

/** The server's threshold for a tap or a dot. It is also applied here because a signature can be made offline. */
const MIN_STROKE_EXTENT = 0.04;
/** Smaller movements are sensor noise, which makes a line jagged. */
const MIN_POINT_DISTANCE = 0.005;

function measureExtent(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

export function hasDrawnStroke(strokes: Stroke[]): boolean {
  return strokes.some(
    (stroke) =>
      Math.max(measureExtent(stroke.map(({ x }) => x)), measureExtent(stroke.map(({ y }) => y))) >=
      MIN_STROKE_EXTENT,
  );
}

/** Returns `stroke` itself when `point` is too close to its last point. */
export function appendPoint(stroke: Stroke, point: SignaturePoint): Stroke {
  const last = stroke[stroke.length - 1];
  return last && Math.hypot(point.x - last.x, point.y - last.y) < MIN_POINT_DISTANCE
    ? stroke
    : [...stroke, point];
}

/** Returns SVG path data that curves through the midpoints of the stroke's segments. */
export function toSmoothPath(stroke: Stroke, padWidth: number): string {
  const formatPoint = (x: number, y: number) => `${(x * padWidth).toFixed(1)} ${(y * padWidth).toFixed(1)}`;
  return stroke
    .map(({ x, y }, index) => {
      const next = stroke[index + 1] ?? { x, y };
      const curve = `Q${formatPoint(x, y)} ${formatPoint((x + next.x) / 2, (y + next.y) / 2)}`;
      return index === 0 ? `M${formatPoint(x, y)} ${curve}` : curve;
    })
    .join(' ');
}
