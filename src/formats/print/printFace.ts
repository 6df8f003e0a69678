import {
  type ChoiceContent,
  type ChoiceLayout,
  getContentAreas,
  IMAGE_RADIUS_RATIO,
} from '../../domain/choiceLayout';
import { getTextColor, isDarkColor } from '../../domain/color';
import { type Rect, scaleToFit, type Size } from '../../domain/geometry';
import { wrapText } from '../../domain/textFit';
import { formatElement, formatTextLines } from './svgElements';

const CORNER_RADIUS = 28;
const OUTLINE_COLOR = '#4B5563';

export interface PrintImage extends Size {
  dataUri: string;
}

export interface PrintButton extends ChoiceContent {
  bgColor: string;
  image: PrintImage | null;
}

function centerIn(area: Rect, size: Size): Rect {
  return {
    x: area.x + (area.width - size.width) / 2,
    y: area.y + (area.height - size.height) / 2,
    ...size,
  };
}

/** Positions the picture and the text as `ChoiceFace` does with flexbox. */
function positionAreas(slot: Rect, layout: ChoiceLayout, button: PrintButton) {
  const { imageSize, textSize } = getContentAreas(layout, button);
  const imageArea = centerIn(slot, imageSize);
  const textArea = centerIn(slot, textSize);
  if (button.image && button.text !== '') {
    const [axis, length] =
      layout.direction === 'row'
        ? (['x', 'width'] as const)
        : (['y', 'height'] as const);
    imageArea[axis] -= (textSize[length] + layout.gap) / 2;
    textArea[axis] += (imageSize[length] + layout.gap) / 2;
  }
  return { imageArea, textArea };
}

function formatImage(
  image: PrintImage,
  area: Rect,
  bgColor: string,
  clipId: string,
): string {
  const frame = centerIn(area, scaleToFit(image, area));
  const outline = {
    ...frame,
    rx: Math.min(frame.width, frame.height) * IMAGE_RADIUS_RATIO,
  };
  return [
    `<clipPath id="${clipId}">${formatElement('rect', outline)}</clipPath>`,
    isDarkColor(bgColor)
      ? formatElement('rect', { ...outline, fill: '#FFFFFF' })
      : '',
    formatElement('image', {
      ...frame,
      'clip-path': `url(#${clipId})`,
      'xlink:href': image.dataUri,
    }),
  ].join('');
}

/** Returns the SVG of one button. `slotId` must be unique in the document. */
export function formatFace(
  button: PrintButton,
  slot: Rect,
  layout: ChoiceLayout,
  slotId: string,
): string {
  const { text, image, bgColor } = button;
  const { imageArea, textArea } = positionAreas(slot, layout, button);
  const { fontSize } = layout;
  const lines = text === '' ? [] : wrapText(text, fontSize, textArea.width);
  return [
    formatElement('rect', {
      ...slot,
      rx: CORNER_RADIUS,
      fill: bgColor,
      stroke: OUTLINE_COLOR,
    }),
    image ? formatImage(image, imageArea, bgColor, slotId) : '',
    formatTextLines(lines, textArea, fontSize, getTextColor(bgColor)),
  ].join('');
}
