export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return (
    x >= rect.x &&
    x <= rect.x + rect.width &&
    y >= rect.y &&
    y <= rect.y + rect.height
  );
}

/** Returns the largest size with the aspect ratio of `content` that fits in `bounds`. */
export function scaleToFit(content: Size, bounds: Size): Size {
  const scale = Math.min(
    bounds.width / content.width,
    bounds.height / content.height,
  );
  return { width: content.width * scale, height: content.height * scale };
}
