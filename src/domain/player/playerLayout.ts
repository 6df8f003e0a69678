import type { BoardLayout } from '../board';
import type { Rect, Size } from '../geometry';
import { computeAxisLayout } from './axisLayout';

const MIN_BUTTON_RATIO = 0.4;
const MIN_GAP = 24;
const MIN_WIDE_GAP = 48;
const WIDE_GAP_RATIO = 0.15;
const CAPTION_RATIO = 0.09;
const MAX_CAPTION_HEIGHT = 56;
const MIN_MARGIN = 8;
const MARGIN = 16;
const EXIT_SIZE = 48;
const MIN_SAMPLE_BUTTON_LENGTH = 48;

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface PlayerLayoutOptions {
  screen: Size;
  insets: Insets;
  layout: BoardLayout;
  hasCaptions: boolean;
  /** Applies only to two buttons on an upright screen. */
  stacksTwoButtons: boolean;
  hasWideGap: boolean;
}

export interface GridLayout {
  slots: Rect[];
  /** One above each slot, or none. */
  captions: Rect[];
}

export interface PlayerLayout extends GridLayout {
  exit: Rect;
}

interface GridOptions extends Omit<PlayerLayoutOptions, 'stacksTwoButtons'> {
  isStacked: boolean;
  minButtonLength: number;
  /** Strips inside `insets` that stay free at any screen size. */
  reserved: Pick<Insets, 'top' | 'right'>;
}

export function isUpright({ width, height }: Size): boolean {
  return height >= width;
}

/**
 * `minButtonLength` and the 24 pt gap come first. The remaining space goes to the safe
 * area, the highlight, a wide gap, larger captions and margins, in that order.
 */
function computeGridLayout(options: GridOptions): GridLayout {
  const { screen, insets, reserved, layout, hasCaptions, minButtonLength } =
    options;
  const shortSide = Math.min(screen.width, screen.height);
  const gap = options.hasWideGap
    ? Math.max(shortSide * WIDE_GAP_RATIO, MIN_WIDE_GAP)
    : MIN_GAP;
  const minCaption = hasCaptions ? MIN_GAP : 0;
  const caption = hasCaptions
    ? Math.min(shortSide * CAPTION_RATIO, MAX_CAPTION_HEIGHT)
    : 0;
  const columnCount = layout === 2 && options.isStacked ? 1 : 2;
  const top = insets.top + reserved.top;
  const right = insets.right + reserved.right;

  const columns = computeAxisLayout({
    length: screen.width,
    buttonCount: columnCount,
    minButtonLength,
    requiredSpacing: {
      start: 0,
      caption: 0,
      gap: MIN_GAP,
      end: reserved.right,
    },
    preferredSpacings: [
      { start: insets.left, end: right },
      { start: MIN_MARGIN, end: MIN_MARGIN },
      { gap },
      { start: MARGIN, end: reserved.right > 0 ? right + MIN_MARGIN : MARGIN },
    ],
  });
  const rows = computeAxisLayout({
    length: screen.height,
    buttonCount: layout / columnCount,
    minButtonLength,
    requiredSpacing: {
      start: reserved.top,
      caption: minCaption,
      gap: MIN_GAP - minCaption,
      end: 0,
    },
    preferredSpacings: [
      { start: top, end: insets.bottom },
      { start: hasCaptions ? 0 : MIN_MARGIN, end: MIN_MARGIN },
      { gap: gap - minCaption },
      { caption },
      {
        start: hasCaptions ? MIN_MARGIN : Math.max(top + MIN_MARGIN, MARGIN),
        gap: MARGIN,
        end: Math.max(insets.bottom + MIN_MARGIN, MARGIN),
      },
    ],
  });

  const slots = rows.buttonOffsets.flatMap(y =>
    columns.buttonOffsets.map(x => ({
      x,
      y,
      width: columns.buttonLength,
      height: rows.buttonLength,
    })),
  );
  const captionHeight = rows.spacing.caption;
  const captions = hasCaptions
    ? slots.map(slot => ({
        ...slot,
        y: slot.y - captionHeight,
        height: captionHeight,
      }))
    : [];
  return { slots, captions };
}

/** The exit takes a strip off the long side: above the buttons when upright, otherwise to their right. */
export function computePlayerLayout(
  options: PlayerLayoutOptions,
): PlayerLayout {
  const { screen, insets } = options;
  const isExitAbove = isUpright(screen);
  const grid = computeGridLayout({
    ...options,
    isStacked: options.stacksTwoButtons && isExitAbove,
    minButtonLength: Math.ceil(
      Math.min(screen.width, screen.height) * MIN_BUTTON_RATIO,
    ),
    reserved: isExitAbove
      ? { top: EXIT_SIZE, right: 0 }
      : { top: 0, right: EXIT_SIZE },
  });
  const gridTop = (grid.captions[0] ?? grid.slots[0]).y;
  const lastSlot = grid.slots[options.layout - 1];
  const safeX = screen.width - insets.right - EXIT_SIZE;
  const position = isExitAbove
    ? { x: safeX - MIN_MARGIN, y: Math.min(insets.top, gridTop - EXIT_SIZE) }
    : {
        x: Math.max(safeX, lastSlot.x + lastSlot.width),
        y: insets.top + MIN_MARGIN,
      };
  return {
    ...grid,
    exit: { ...position, width: EXIT_SIZE, height: EXIT_SIZE },
  };
}

/** Two buttons without an exit in an area of `size`, for "Try it". */
export function computeSampleLayout(
  size: Size,
  options: Pick<GridOptions, 'isStacked' | 'hasWideGap'>,
): GridLayout {
  return computeGridLayout({
    ...options,
    screen: size,
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
    reserved: { top: 0, right: 0 },
    layout: 2,
    hasCaptions: false,
    minButtonLength: MIN_SAMPLE_BUTTON_LENGTH,
  });
}
