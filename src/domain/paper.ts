import type { Size } from './geometry';

/** Landscape, in points. */
export const PAPER_SIZES = {
  a4: { width: 842, height: 595 },
  letter: { width: 792, height: 612 },
} satisfies Record<string, Size>;

export type Paper = keyof typeof PAPER_SIZES;

/** The regions whose standard paper is Letter, according to Unicode CLDR. */
const LETTER_COUNTRY_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(
  ' ',
);

export function getDefaultPaper(countryCode: string): Paper {
  return LETTER_COUNTRY_CODES.includes(countryCode) ? 'letter' : 'a4';
}
