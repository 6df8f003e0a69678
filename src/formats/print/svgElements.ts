import type { Rect } from '../../domain/geometry';
import { LINE_HEIGHT_RATIO } from '../../domain/textFit';

/** The distance from the middle of a line to its baseline, in ems. */
const BASELINE_OFFSET = 0.35;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** Escapes both the attribute values and `text`. */
export function formatElement(
  name: string,
  attributes: Record<string, string | number>,
  text = '',
): string {
  const attributeList = Object.entries(attributes)
    .map(([key, value]) => ` ${key}="${escapeHtml(String(value))}"`)
    .join('');
  return `<${name}${attributeList}>${escapeHtml(text)}</${name}>`;
}

/** Centres `lines` in `area`. */
export function formatTextLines(
  lines: readonly string[],
  area: Rect,
  fontSize: number,
  color: string,
): string {
  const middleIndex = (lines.length - 1) / 2;
  const elements = lines.map((line, lineIndex) => {
    const offset =
      (lineIndex - middleIndex) * LINE_HEIGHT_RATIO + BASELINE_OFFSET;
    const attributes = {
      x: area.x + area.width / 2,
      y: area.y + area.height / 2 + offset * fontSize,
      'font-size': fontSize,
      fill: color,
    };
    return formatElement('text', attributes, line);
  });
  return elements.join('');
}
