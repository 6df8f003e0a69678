import { colord, extend } from 'colord';
import namesPlugin from 'colord/plugins/names';
import { SWATCHES } from '../../domain/color';

extend([namesPlugin]);

/** Returns a CSS colour as it looks on a white page, as `#RRGGBB`. An absent or invalid one is white. */
export function parseObfColor(cssColor = ''): string {
  const color = colord(cssColor.trim());
  if (!color.isValid()) {
    return SWATCHES.white;
  }
  const { r, g, b, a } = color.toRgb();
  const blendChannel = (channel: number) => channel * a + 255 * (1 - a);
  return colord({ r: blendChannel(r), g: blendChannel(g), b: blendChannel(b) })
    .toHex()
    .toUpperCase();
}

export function formatObfColor(hexColor: string): string {
  return colord(hexColor).toRgbString();
}
