import type { Size } from './geometry';
import { measureCharacters } from './textMetrics';

export const LINE_HEIGHT_RATIO = 1.25;

/** A word that needs a smaller font than this to fit on one line is broken instead. */
const MIN_UNBROKEN_FONT_SIZE = 10;
const [SPACE_WIDTH] = measureCharacters(' ');

interface Word {
  characterWidths: number[];
  width: number;
}

export interface TextFit {
  fontSize: number;
  /** The smallest box that holds each of the texts. */
  size: Size;
}

function measureWords(text: string): Word[] {
  return text.split(' ').map(word => {
    const characterWidths = measureCharacters(word);
    const width = characterWidths.reduce((sum, value) => sum + value, 0);
    return { characterWidths, width };
  });
}

/** Wraps greedily, as the platforms do, and returns each line's width. All widths are in ems. */
function wrapWords(words: Word[], maxWidth: number): number[] {
  const lineWidths: number[] = [];
  const appendRun = (width: number, separatorWidth: number) => {
    const extendedWidth =
      (lineWidths.at(-1) ?? Infinity) + separatorWidth + width;
    if (extendedWidth <= maxWidth) {
      lineWidths[lineWidths.length - 1] = extendedWidth;
    } else {
      lineWidths.push(width);
    }
  };
  for (const word of words) {
    if (word.width <= maxWidth) {
      appendRun(word.width, SPACE_WIDTH);
    } else {
      lineWidths.push(0);
      word.characterWidths.forEach(width => appendRun(width, 0));
    }
  }
  return lineWidths;
}

function measureTexts(texts: Word[][], fontSize: number, width: number): Size {
  const wrappedTexts = texts.map(words => wrapWords(words, width / fontSize));
  const lineCount = Math.max(0, ...wrappedTexts.map(lines => lines.length));
  return {
    width: Math.max(0, ...wrappedTexts.flat()) * fontSize,
    height: lineCount * fontSize * LINE_HEIGHT_RATIO,
  };
}

/**
 * Returns the largest whole font size up to `maxFontSize` at which each of
 * `texts` fits in `bounds`. At `minFontSize` the result can exceed `bounds`.
 */
export function fitTexts(
  texts: readonly string[],
  bounds: Size,
  { minFontSize, maxFontSize }: { minFontSize: number; maxFontSize: number },
): TextFit {
  const measuredTexts = texts.map(measureWords);
  const wordFontSizes = measuredTexts
    .flat()
    .map(word => bounds.width / word.width)
    .filter(fontSize => fontSize >= MIN_UNBROKEN_FONT_SIZE);
  let fontSize = Math.max(
    minFontSize,
    Math.floor(Math.min(maxFontSize, ...wordFontSizes)),
  );
  let size = measureTexts(measuredTexts, fontSize, bounds.width);
  while (size.height > bounds.height && fontSize > minFontSize) {
    fontSize -= 1;
    size = measureTexts(measuredTexts, fontSize, bounds.width);
  }
  return { fontSize, size };
}
