import type { Size } from '../../domain/geometry';

/**
 * Returns the SVG path and the length of a stroke of `strokeWidth` that lies just
 * inside a rounded rectangle. The path runs clockwise from the top centre.
 */
export function computeOutline(
  size: Size,
  outerRadius: number,
  strokeWidth: number,
): { path: string; length: number } {
  const maxRadius = Math.min(outerRadius, size.width / 2, size.height / 2);
  const radius = maxRadius - strokeWidth / 2;
  const width = size.width - 2 * maxRadius;
  const height = size.height - 2 * maxRadius;
  const drawCorner = (xSign: number, ySign: number) =>
    `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`;
  const path = [
    `M${size.width / 2} ${strokeWidth / 2}`,
    `h${width / 2} ${drawCorner(1, 1)}`,
    `v${height} ${drawCorner(-1, 1)}`,
    `h${-width} ${drawCorner(-1, -1)}`,
    `v${-height} ${drawCorner(1, -1)}`,
    'z',
  ].join(' ');
  return { path, length: 2 * (width + height + Math.PI * radius) };
}
