import { scaleToFit, type Size } from './geometry';
import { fitTexts, LINE_HEIGHT_RATIO, type TextFit } from './textFit';

/** From this width-to-height ratio, the picture goes beside the text. */
const ROW_ASPECT_RATIO = 1.8;
/** The largest share of a button that text takes from a picture. */
const MAX_TEXT_SHARE = { column: 0.45, row: 0.55 };
const MIN_THUMBNAIL_FONT_SIZE = 10;

/** A picture's corner radius as a share of its short side. */
export const IMAGE_RADIUS_RATIO = 0.09;

export interface ChoiceContent {
  text: string;
  image: Size | null;
}

/** One layout for all buttons of a board, so that they share a text size and align their pictures. */
export interface ChoiceLayout {
  size: Size;
  /** The area of a button that has only text or only a picture. */
  contentSize: Size;
  direction: 'column' | 'row';
  /** The areas of a button that has both, separated by `gap`. */
  imageSize: Size;
  textSize: Size;
  gap: number;
  fontSize: number;
  lineHeight: number;
}

type Arrangement = Pick<ChoiceLayout, 'imageSize' | 'textSize' | 'fontSize'>;

interface ArrangementInput {
  contentSize: Size;
  gap: number;
  images: Size[];
  fitInto(bounds: Size, maxFontSize: number): TextFit;
}

function arrangeColumn(input: ArrangementInput): Arrangement {
  const { width, height } = input.contentSize;
  const maxTextHeight = height * MAX_TEXT_SHARE.column;
  const { fontSize, size } = input.fitInto(
    { width, height: maxTextHeight },
    Math.min(height * 0.17, width * 0.3),
  );
  const textHeight = Math.min(size.height, maxTextHeight);
  const bounds = { width, height: height - textHeight - input.gap };
  const imageHeights = input.images.map(
    image => scaleToFit(image, bounds).height,
  );
  return {
    fontSize,
    textSize: { width, height: textHeight },
    imageSize: { width, height: Math.max(...imageHeights) },
  };
}

function arrangeRow(input: ArrangementInput): Arrangement {
  const { width, height } = input.contentSize;
  const bounds = { width: width * (1 - MAX_TEXT_SHARE.row), height };
  const imageWidth = Math.max(
    ...input.images.map(image => scaleToFit(image, bounds).width),
  );
  const maxTextWidth = width - imageWidth - input.gap;
  const { fontSize, size } = input.fitInto(
    { width: maxTextWidth, height },
    height * 0.28,
  );
  return {
    fontSize,
    textSize: { width: Math.min(Math.ceil(size.width), maxTextWidth), height },
    imageSize: { width: imageWidth, height },
  };
}

function arrangeText({ contentSize, fitInto }: ArrangementInput): Arrangement {
  const { fontSize } = fitInto(contentSize, contentSize.height * 0.4);
  return { fontSize, textSize: contentSize, imageSize: contentSize };
}

/** Lays out `contents` in buttons of `size`. All text fits unless that needs less than `minFontSize`. */
export function computeChoiceLayout(
  size: Size,
  contents: readonly (ChoiceContent | null)[],
  minFontSize = 1,
): ChoiceLayout {
  const padding = Math.min(Math.min(size.width, size.height) * 0.065, 28);
  const contentSize = {
    width: size.width - 2 * padding,
    height: size.height - 2 * padding,
  };
  const withText = contents
    .filter(content => content !== null)
    .filter(content => content.text !== '');
  const texts = withText.map(content => content.text);
  const input: ArrangementInput = {
    contentSize,
    gap: padding / 2,
    images: withText.flatMap(content => content.image ?? []),
    fitInto: (bounds, maxFontSize) =>
      fitTexts(texts, bounds, { minFontSize, maxFontSize }),
  };
  const direction =
    size.width >= size.height * ROW_ASPECT_RATIO ? 'row' : 'column';
  const arrangeBoth = direction === 'row' ? arrangeRow : arrangeColumn;
  const arrangement = (input.images.length > 0 ? arrangeBoth : arrangeText)(
    input,
  );
  return {
    ...arrangement,
    size: { width: size.width, height: size.height },
    contentSize,
    direction,
    gap: input.gap,
    lineHeight: arrangement.fontSize * LINE_HEIGHT_RATIO,
  };
}

/** Like `computeChoiceLayout`, but long text is truncated to stay legible. */
export function computeThumbnailLayout(
  size: Size,
  contents: readonly (ChoiceContent | null)[],
): ChoiceLayout {
  return computeChoiceLayout(size, contents, MIN_THUMBNAIL_FONT_SIZE);
}

/** Returns the areas that `content` gives its picture and its text. */
export function getContentAreas(
  layout: ChoiceLayout,
  content: ChoiceContent,
): Pick<ChoiceLayout, 'imageSize' | 'textSize'> {
  return content.image && content.text !== ''
    ? layout
    : { imageSize: layout.contentSize, textSize: layout.contentSize };
}
