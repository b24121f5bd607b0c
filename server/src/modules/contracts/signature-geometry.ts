import type { Stroke } from './contracts.tables.ts';

/** The extent, in fractions of the pad's width, below which a stroke is a tap or a dot. */
const MIN_STROKE_EXTENT = 0.04;

export function getStrokeBounds(points: Stroke) {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function hasDrawnStroke(strokes: Stroke[]): boolean {
  return strokes
    .map(getStrokeBounds)
    .some(({ width, height }) => Math.max(width, height) >= MIN_STROKE_EXTENT);
}

/** Returns SVG path data that curves through the midpoints of the stroke's segments. */
export function toSmoothPath(stroke: Stroke): string {
  const formatPoint = (x: number, y: number) => `${x.toFixed(2)} ${y.toFixed(2)}`;
  return stroke
    .map(({ x, y }, index) => {
      const next = stroke[index + 1] ?? { x, y };
      const curve = `Q${formatPoint(x, y)} ${formatPoint((x + next.x) / 2, (y + next.y) / 2)}`;
      return index === 0 ? `M${formatPoint(x, y)} ${curve}` : curve;
    })
    .join(' ');
}
