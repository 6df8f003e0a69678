import type { Size } from './geometry';
import { measureText } from './textMetrics';

export const LINE_HEIGHT_RATIO = 1.25;

/** A word that needs a smaller font than this to fit on one line is broken instead. */
const MIN_UNBROKEN_FONT_SIZE = 10;
/** Absorbs floating-point error when a box is exactly as wide as its text. */
const WIDTH_TOLERANCE = 1e-6;

/** A piece of text and its width in ems. */
interface Run {
  text: string;
  width: number;
}

export interface TextFit {
  fontSize: number;
  /** The smallest box that holds each of the texts. */
  size: Size;
}

function createRun(text: string): Run {
  return { text, width: measureText(text) };
}

function splitWords(text: string): Run[] {
  return text.split(' ').map(createRun);
}

/** Wraps greedily, as the platforms do, breaking only a word that is wider than a line. */
function wrapWords(words: Run[], maxWidth: number): Run[] {
  const lines: Run[] = [];
  const fits = (width: number) => width <= maxWidth + WIDTH_TOLERANCE;
  const appendRun = (run: Run, separator: string) => {
    const line = lines.at(-1);
    const addedWidth = measureText(separator) + run.width;
    if (line && fits(line.width + addedWidth)) {
      line.text += separator + run.text;
      line.width += addedWidth;
    } else {
      lines.push({ ...run });
    }
  };
  for (const word of words) {
    if (fits(word.width)) {
      appendRun(word, ' ');
    } else {
      lines.push(createRun(''));
      [...word.text].forEach(character => appendRun(createRun(character), ''));
    }
  }
  return lines;
}

function measureBlock(texts: Run[][], fontSize: number, width: number): Size {
  const wrappedTexts = texts.map(words => wrapWords(words, width / fontSize));
  const lineCount = Math.max(0, ...wrappedTexts.map(lines => lines.length));
  const lineWidths = wrappedTexts.flat().map(line => line.width);
  return {
    width: Math.max(0, ...lineWidths) * fontSize,
    height: lineCount * fontSize * LINE_HEIGHT_RATIO,
  };
}

export function wrapText(
  text: string,
  fontSize: number,
  width: number,
): string[] {
  return wrapWords(splitWords(text), width / fontSize).map(line => line.text);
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
  const splitTexts = texts.map(splitWords);
  const wordFontSizes = splitTexts
    .flat()
    .map(word => bounds.width / word.width)
    .filter(fontSize => fontSize >= MIN_UNBROKEN_FONT_SIZE);
  let fontSize = Math.max(
    minFontSize,
    Math.floor(Math.min(maxFontSize, ...wordFontSizes)),
  );
  let size = measureBlock(splitTexts, fontSize, bounds.width);
  while (size.height > bounds.height && fontSize > minFontSize) {
    fontSize -= 1;
    size = measureBlock(splitTexts, fontSize, bounds.width);
  }
  return { fontSize, size };
}
