import { getSmallestLayout } from '../../domain/board';
import { computeChoiceLayout } from '../../domain/choiceLayout';
import type { Size } from '../../domain/geometry';
import { computePlayerLayout } from '../../domain/player/playerLayout';
import { formatFace, type PrintButton } from './printFace';
import { escapeHtml, formatTextLines } from './svgElements';

/** The left inset balances the strip that the layout keeps on the right for the exit. */
const PAGE_INSETS = { top: 52, right: 0, bottom: 16, left: 56 };
const TITLE_FONT_SIZE = 13;
const TITLE_COLOR = '#4B5563';
const CAPTION_COLOR = '#000000';
const CAPTION_FONT_RATIO = 0.7;
/** Leaves slack, so that rounding never pushes a board onto a second page. */
const PAGE_HEIGHT_RATIO = 0.98;

export interface PrintPage {
  name: string;
  /** Two or four; null is an empty slot. */
  buttons: (PrintButton | null)[];
  /** One for each slot, or none. */
  captions: string[];
}

/** A page is one SVG as wide as the paper, so it prints alike at any scale that the platform uses. */
function formatPage(page: PrintPage, pageIndex: number, paper: Size): string {
  const size = { ...paper, height: paper.height * PAGE_HEIGHT_RATIO };
  const { slots, captions } = computePlayerLayout({
    screen: size,
    insets: PAGE_INSETS,
    layout: getSmallestLayout(page.buttons.length),
    hasCaptions: page.captions.length > 0,
    stacksTwoButtons: false,
    hasWideGap: false,
  });
  const layout = computeChoiceLayout(slots[0], page.buttons);
  const titleArea = { x: 0, y: 20, width: size.width, height: 28 };
  const elements = [
    formatTextLines([page.name], titleArea, TITLE_FONT_SIZE, TITLE_COLOR),
    ...captions.map((area, slotIndex) =>
      formatTextLines(
        [page.captions[slotIndex]],
        area,
        area.height * CAPTION_FONT_RATIO,
        CAPTION_COLOR,
      ),
    ),
    ...page.buttons.map((button, slotIndex) => {
      const slotId = `slot-${pageIndex}-${slotIndex}`;
      return button ? formatFace(button, slots[slotIndex], layout, slotId) : '';
    }),
  ];
  return `<div><svg viewBox="0 0 ${size.width} ${size.height}">${elements.join('')}</svg></div>`;
}

/** Returns a self-contained document with one page for each of `pages`. */
export function formatPrintHtml(
  title: string,
  pages: readonly PrintPage[],
  paper: Size,
): string {
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${escapeHtml(title)}</title>
<style>
@page { size: ${paper.width}pt ${paper.height}pt; margin: 0; }
body { margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
div + div { page-break-before: always; }
svg { display: block; width: 100%; }
text { font-family: Helvetica, Arial, Roboto, sans-serif; font-weight: bold; text-anchor: middle; }
</style>
</head>
<body>${pages.map((page, pageIndex) => formatPage(page, pageIndex, paper)).join('\n')}</body>
</html>`;
}
