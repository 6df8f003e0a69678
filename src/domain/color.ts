export const SWATCHES = {
  white: '#FFFFFF',
  yellow: '#FDE047',
  orange: '#FDBA74',
  coral: '#FCA5A5',
  pink: '#F9A8D4',
  purple: '#C4B5FD',
  lightBlue: '#93C5FD',
  turquoise: '#5EEAD4',
  green: '#86EFAC',
  red: '#DC2626',
  darkBlue: '#1D4ED8',
  black: '#000000',
} as const;

export type SwatchName = keyof typeof SWATCHES;

/** Defaults for new buttons, ordered so that consecutive entries differ in hue. */
const DEFAULT_BUTTON_COLORS = [
  SWATCHES.orange,
  SWATCHES.lightBlue,
  SWATCHES.green,
  SWATCHES.yellow,
  SWATCHES.pink,
];

/** Returns the first default colour absent from `usedColors`. */
export function pickDistinctColor(usedColors: readonly string[]): string {
  return (
    DEFAULT_BUTTON_COLORS.find(color => !usedColors.includes(color)) ??
    SWATCHES.purple
  );
}

/** Returns `input` as upper-case `#RRGGBB`, or null unless it has 3 or 6 hex digits. */
export function parseHexColor(input: string): string | null {
  const digits = input.trim().replace(/^#/, '').toUpperCase();
  if (!/^([0-9A-F]{3}){1,2}$/.test(digits)) {
    return null;
  }
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

function getLinearChannel(color: string, offset: number): number {
  const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getRelativeLuminance(color: string): number {
  return (
    0.2126 * getLinearChannel(color, 1) +
    0.7152 * getLinearChannel(color, 3) +
    0.0722 * getLinearChannel(color, 5)
  );
}

/** Returns the WCAG contrast ratio of two `#RRGGBB` colours, from 1 to 21. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [first, second].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** True when white contrasts with `color` more than black does. */
export function isDarkColor(color: string): boolean {
  return (
    getContrastRatio(color, SWATCHES.white) >
    getContrastRatio(color, SWATCHES.black)
  );
}

export function getTextColor(backgroundColor: string): string {
  return isDarkColor(backgroundColor) ? SWATCHES.white : SWATCHES.black;
}
