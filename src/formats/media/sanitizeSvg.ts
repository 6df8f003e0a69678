import { extractSvgElement, toDrawableSvg } from '../../domain/svg/svgMarkup';
import { decodeUtf8Lossy, encodeUtf8 } from '../utf8';

const LOCAL_TARGET = String.raw`(?:#|data:(?:image/(?:png|jpe?g|gif|webp)|font/))`;
const ATTRIBUTE_VALUE = String.raw`(?:"[^"]*"?|'[^']*'?|[^\s>]*)`;
const URL_ATTRIBUTE = String.raw`(?:href|xml:base|\s(?:src\w*|data|poster|background))`;

/**
 * The patterns apply to the text, not to a tree, so the result does not depend
 * on how a renderer's parser splits it into tags.
 */
const REPLACEMENTS = [
  [
    String.raw`(${URL_ATTRIBUTE}\s*=)(?!\s*(?:""|''|["']${LOCAL_TARGET}))\s*${ATTRIBUTE_VALUE}`,
    '$1""',
  ],
  [String.raw`@import[^;<]*;?`, ''],
  [
    String.raw`(?:image-set|url)\((?!\s*(?:["']|&quot;)?${LOCAL_TARGET})[^)<>]*\)?`,
    'none',
  ],
  [String.raw`\sattributeName\s*=\s*["'](?:\w+:)?href["']`, ''],
  [String.raw`\son[\w:-]+\s*=\s*${ATTRIBUTE_VALUE}`, ''],
  // react-native-svg also takes this handler from a style.
  [String.raw`\bon-?layout\s*:`, 'unused:'],
  [String.raw`<(?:\w+:)?script(?:[^<>]*/>|[^]*?(?:script\s*>|$))`, ''],
  [String.raw`<!ENTITY[^<>"']*\s(?:SYSTEM|PUBLIC)\s[^>]*>?`, ''],
  [String.raw`<\?xml-stylesheet[^>]*>?`, ''],
].map(([source, replacement]) => ({
  pattern: new RegExp(source, 'gi'),
  replacement,
}));

const ESCAPED_CHARACTER = /&#(\d+);|(?:&#x|\\)([\da-f]{1,6})[;\s]?|\\/gi;

function removeExternalReferences(markup: string): string {
  return REPLACEMENTS.reduce(
    (text, { pattern, replacement }) => text.replace(pattern, replacement),
    markup,
  );
}

/** Decodes XML character references and CSS escapes. */
function decodeEscapes(markup: string): string {
  return markup.replace(
    ESCAPED_CHARACTER,
    (_, decimal?: string, hex?: string) =>
      (decimal ?? hex)
        ? String.fromCharCode(hex ? parseInt(hex, 16) : Number(decimal))
        : '',
  );
}

/**
 * Removes scripts and everything that could request a URL. Returns `bytes`
 * itself when there is none, and null when entities or escapes conceal one.
 */
export function sanitizeSvg(bytes: Uint8Array): Uint8Array | null {
  const source = decodeUtf8Lossy(bytes);
  const sanitized = removeExternalReferences(source);
  const drawable = toDrawableSvg(sanitized);
  const unescaped = decodeEscapes(extractSvgElement(sanitized));
  const readings = new Set([
    sanitized,
    drawable,
    unescaped,
    decodeEscapes(unescaped),
  ]);
  if (sanitized === source) {
    readings.delete(source);
  }
  if ([...readings].some(text => removeExternalReferences(text) !== text)) {
    return null;
  }
  return sanitized === source ? bytes : encodeUtf8(sanitized);
}
