import type { SkinTone } from '../settings';

/** The catalogue stores one SVG for all tones, with these in place of colours. */
export const SKIN_PLACEHOLDERS = {
  skin: '{skin}',
  shadow: '{shadow}',
  hair: '{hair}',
};

/** From OpenMoji's palette. */
export const SKIN_COLORS: Record<SkinTone, typeof SKIN_PLACEHOLDERS> = {
  default: { skin: '#fcea2b', shadow: '#f1b31c', hair: '#a57939' },
  light: { skin: '#fadcbc', shadow: '#debb90', hair: '#a57939' },
  mediumLight: { skin: '#debb90', shadow: '#c19a65', hair: '#fcea2b' },
  medium: { skin: '#c19a65', shadow: '#a57939', hair: '#6a462f' },
  mediumDark: { skin: '#a57939', shadow: '#6a462f', hair: '#000000' },
  dark: { skin: '#6a462f', shadow: '#352318', hair: '#000000' },
};

export function applySkinTone(svgTemplate: string, skinTone: SkinTone): string {
  const { skin, shadow, hair } = SKIN_COLORS[skinTone];
  return svgTemplate
    .replaceAll(SKIN_PLACEHOLDERS.skin, skin)
    .replaceAll(SKIN_PLACEHOLDERS.shadow, shadow)
    .replaceAll(SKIN_PLACEHOLDERS.hair, hair);
}
