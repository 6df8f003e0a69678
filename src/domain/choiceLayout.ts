import { scaleToFit, type Size } from './geometry';
import { fitTexts, LINE_HEIGHT_RATIO, type TextFit } from './textFit';
import { measureText } from './textMetrics';

/** From this width-to-height ratio, the picture goes beside the text. */
const ROW_ASPECT_RATIO = 1.8;
/** The largest share of a button that text takes from a picture. */
const MAX_TEXT_SHARE = { column: 0.45, row: 0.55 };
/** The largest font size as a share of the content's height, or for `narrowColumn` its width. */
const MAX_FONT_SHARE = {
  column: 0.16,
  narrowColumn: 0.3,
  row: 0.22,
  textOnly: 0.4,
};
const MIN_ONE_LINE_FONT_RATIO = 0.75;
const PADDING_SHARE = 0.065;
const MAX_PADDING = 28;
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
  texts: string[];
  minFontSize: number;
}

/** Fits text next to a picture. A slightly smaller font on one line leaves the picture more room. */
function fitCaptions(
  { texts, minFontSize }: ArrangementInput,
  bounds: Size,
  fontSizeLimit: number,
): TextFit {
  const oneLineFontSize = bounds.width / Math.max(...texts.map(measureText));
  const maxFontSize =
    oneLineFontSize >= fontSizeLimit * MIN_ONE_LINE_FONT_RATIO
      ? Math.min(oneLineFontSize, fontSizeLimit)
      : fontSizeLimit;
  return fitTexts(texts, bounds, { minFontSize, maxFontSize });
}

function arrangeColumn(input: ArrangementInput): Arrangement {
  const { width, height } = input.contentSize;
  const maxTextHeight = height * MAX_TEXT_SHARE.column;
  const { fontSize, size } = fitCaptions(
    input,
    { width, height: maxTextHeight },
    Math.min(
      height * MAX_FONT_SHARE.column,
      width * MAX_FONT_SHARE.narrowColumn,
    ),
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
  const { fontSize, size } = fitCaptions(
    input,
    { width: maxTextWidth, height },
    height * MAX_FONT_SHARE.row,
  );
  return {
    fontSize,
    textSize: { width: Math.min(Math.ceil(size.width), maxTextWidth), height },
    imageSize: { width: imageWidth, height },
  };
}

function arrangeText({
  contentSize,
  texts,
  minFontSize,
}: ArrangementInput): Arrangement {
  const maxFontSize = contentSize.height * MAX_FONT_SHARE.textOnly;
  const { fontSize } = fitTexts(texts, contentSize, {
    minFontSize,
    maxFontSize,
  });
  return { fontSize, textSize: contentSize, imageSize: contentSize };
}

/** Lays out `contents` in buttons of `size`. All text fits unless that needs less than `minFontSize`. */
export function computeChoiceLayout(
  size: Size,
  contents: readonly (ChoiceContent | null)[],
  minFontSize = 1,
): ChoiceLayout {
  const padding = Math.min(
    Math.min(size.width, size.height) * PADDING_SHARE,
    MAX_PADDING,
  );
  const contentSize = {
    width: size.width - 2 * padding,
    height: size.height - 2 * padding,
  };
  const withText = contents
    .filter(content => content !== null)
    .filter(content => content.text !== '');
  const input: ArrangementInput = {
    contentSize,
    gap: padding / 2,
    images: withText.flatMap(content => content.image ?? []),
    texts: withText.map(content => content.text),
    minFontSize,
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
