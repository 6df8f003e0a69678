import { removeAccents } from './text';

/** Advance widths of U+0020 to U+007E in Lexend Bold, in hundredths of an em, rounded up. */
const ASCII_WIDTHS = [
  32, 31, 48, 74, 64, 97, 78, 26, 39, 39, 44, 60, 29, 45, 26, 60, 68, 57, 55,
  60, 67, 60, 58, 56, 60, 58, 26, 30, 53, 63, 53, 54, 97, 70, 71, 70, 78, 65,
  62, 79, 78, 56, 67, 74, 61, 88, 81, 82, 67, 82, 71, 64, 66, 77, 72, 100, 71,
  69, 69, 42, 59, 42, 60, 69, 50, 66, 66, 55, 66, 59, 40, 67, 64, 32, 32, 63,
  31, 97, 64, 65, 66, 66, 46, 50, 40, 65, 61, 84, 61, 62, 56, 43, 32, 43, 56,
];
const FIRST_ASCII_CODE = 0x20;
const FIRST_SYMBOL_CODE = 0x2190;
/** Upper bounds for other alphabets, and for emoji and CJK, which fallback fonts draw. */
const OTHER_LETTER_WIDTH = 110;
const SYMBOL_WIDTH = 140;
/** Covers kerning and pixel rounding. */
const SAFETY_FACTOR = 1.03;

function getAsciiWidth(character: string): number | undefined {
  return ASCII_WIDTHS[character.charCodeAt(0) - FIRST_ASCII_CODE];
}

function getNonAsciiWidth(character: string): number {
  const baseCharacter = removeAccents(character).replace('’', "'");
  if (baseCharacter === '') {
    return 0;
  }
  const isLetter = character.charCodeAt(0) < FIRST_SYMBOL_CODE;
  return (
    getAsciiWidth(baseCharacter) ??
    (isLetter ? OTHER_LETTER_WIDTH : SYMBOL_WIDTH)
  );
}

/** Returns an upper bound, in ems, for the width of `text` in the button font. */
export function measureText(text: string): number {
  let width = 0;
  for (const character of text) {
    width += getAsciiWidth(character) ?? getNonAsciiWidth(character);
  }
  return (width / 100) * SAFETY_FACTOR;
}
