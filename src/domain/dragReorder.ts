import { containsPoint, type Point, type Rect } from './geometry';

const SCROLL_STEP_RATIO = 0.25;
const MAX_SCROLL_STEP = 32;
/** Only a card's middle counts, so that cards of unequal height do not swap back and forth. */
const TARGET_INSET_RATIO = 0.2;

export function isOverDropTarget(card: Rect, point: Point): boolean {
  const inset = card.height * TARGET_INSET_RATIO;
  return containsPoint(
    { ...card, y: card.y + inset, height: card.height - 2 * inset },
    point,
  );
}

/**
 * Returns how far to scroll in one frame while a card that started at `origin`
 * has been dragged by `deltaY` towards an edge of the viewport.
 */
export function getAutoScrollStep(
  origin: Rect,
  deltaY: number,
  viewportHeight: number,
): number {
  const top = origin.y + deltaY;
  const overshoot =
    deltaY < 0
      ? Math.max(deltaY, Math.min(0, top))
      : Math.min(deltaY, Math.max(0, top + origin.height - viewportHeight));
  return (
    Math.sign(overshoot) *
    Math.min(Math.abs(overshoot) * SCROLL_STEP_RATIO, MAX_SCROLL_STEP)
  );
}
