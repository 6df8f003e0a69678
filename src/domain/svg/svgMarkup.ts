import type { Size } from '../geometry';
import { getAttribute } from './svgAttributes';
import { inlineSvgStyles } from './svgStyles';

const DEFAULT_SIZE: Size = { width: 100, height: 100 };
const PIXELS_PER_UNIT: Record<string, number> = {
  '': 1,
  px: 1,
  pt: 96 / 72,
  pc: 16,
  mm: 96 / 25.4,
  cm: 96 / 2.54,
  in: 96,
};
/** Bounds the growth of a document whose entities are referenced many times. */
const MAX_ENTITY_EXPANSION_LENGTH = 1_000_000;

// An unterminated construct matches to the end of the text, which keeps every search linear.
const COMMENT_OR_INSTRUCTION = /<!--[^]*?(?:-->|$)|<\?[^]*?(?:\?>|$)/g;
const DOCTYPE = /<!DOCTYPE[^[>]*(?:\[[^\]]*\]?[^>]*)?>?/i;
const INTERNAL_ENTITY = /<!ENTITY\s+([\w.:-]+)\s+(?:"([^"<&]*)"|'([^'<&]*)')/g;
const WHITESPACE_REFERENCE = /&#(?:9|10|13|x0*[9ad]);/gi;
const ROOT_TAG = /^<svg(?=[\s/>])(?:"[^"]*"|'[^']*'|[^"'>])*>/;

function expandEntities(markup: string, source: string): string {
  const valuesByName = new Map(
    [...source.matchAll(INTERNAL_ENTITY)].map(match => [
      match[1],
      match[2] ?? match[3],
    ]),
  );
  let remainingLength = MAX_ENTITY_EXPANSION_LENGTH;
  return markup.replace(/&([\w.:-]+);/g, (reference, name: string) => {
    const value = valuesByName.get(name) ?? reference;
    remainingLength -= value.length;
    return remainingLength < 0 ? reference : value;
  });
}

/** Returns the root element of `source`, without prolog and comments and with its entities expanded. */
export function extractSvgElement(source: string): string {
  const markup = source
    .replace(COMMENT_OR_INSTRUCTION, '')
    .replace(DOCTYPE, '');
  // Inkscape writes the line breaks of an attribute as character references.
  return expandEntities(markup, source)
    .replace(WHITESPACE_REFERENCE, ' ')
    .trim();
}

function parseLength(text = ''): number {
  const [, value, unit] = /^([\d.]+)([a-z]*)$/.exec(text.trim()) ?? [];
  return Number(value) * PIXELS_PER_UNIT[unit];
}

function getRootSize(rootTag: string): Size {
  const viewBox = getAttribute(rootTag, 'viewBox') ?? '';
  const [, , width, height] = viewBox
    .trim()
    .split(/[\s,]+/)
    .map(Number);
  const declaredSize = {
    width: parseLength(getAttribute(rootTag, 'width')),
    height: parseLength(getAttribute(rootTag, 'height')),
  };
  return (
    [{ width, height }, declaredSize].find(size =>
      Object.values(size).every(side => side > 0 && Number.isFinite(side)),
    ) ?? DEFAULT_SIZE
  );
}

/** Returns the size in user units, or null unless `element` starts with an `<svg>` tag. */
export function getSvgSize(element: string): Size | null {
  const rootTag = ROOT_TAG.exec(element)?.[0];
  return rootTag === undefined ? null : getRootSize(rootTag);
}

function addViewBox(rootTag: string): string {
  if (getAttribute(rootTag, 'viewBox') !== undefined) {
    return rootTag;
  }
  const { width, height } = getRootSize(rootTag);
  return rootTag.replace('<svg', `<svg viewBox="0 0 ${width} ${height}"`);
}

/**
 * Returns a stored SVG as markup that `SvgXml` can parse, colour and scale. It
 * throws on entity declarations, ignores `<style>`, and draws nothing inside
 * `<switch>` or `<a>`.
 */
export function toDrawableSvg(source: string): string {
  return inlineSvgStyles(extractSvgElement(source))
    .replace(/<(\/?)(?:switch|a)(?=[\s/>])/g, '<$1g')
    .replace(/<(\/?)foreignObject(?=[\s/>])/g, '<$1metadata')
    .replace(ROOT_TAG, addViewBox);
}
