import { getAttribute } from '../../domain/svg/svgAttributes';
import { isValidPathData } from './svgPathData';

/** react-native-svg recurses natively into nested and referenced elements. */
const MAX_DRAWING_DEPTH = 100;
const MAX_DRAWN_ELEMENT_COUNT = 100_000;

const MARKUP_TOKEN =
  /<!\[CDATA\[[^]*?(?:\]\]>|$)|<(\/?)([\w:.-]+)((?:\s+[\w:.-]+\s*=\s*(?:"[^"<]*"|'[^'<]*'))*\s*\/?)>|</g;
const LOCAL_REFERENCE = /(?:href\s*=\s*["']|url\(\s*["']?)#([^"')\s]+)/gi;

interface SvgElement {
  name: string;
  attributes: string;
  children: SvgElement[];
  referencedIds: string[];
}

/** Returns the elements in document order, or null unless they form one balanced tree. */
function parseElements(markup: string): SvgElement[] | null {
  const elements: SvgElement[] = [];
  const openElements: SvgElement[] = [];
  for (const [token, slash, name, attributes] of markup.matchAll(
    MARKUP_TOKEN,
  )) {
    const parent = openElements.at(-1);
    if (token === '<' || (!parent && elements.length > 0)) {
      return null;
    }
    if (slash) {
      if (openElements.pop()?.name !== name) {
        return null;
      }
    } else if (name) {
      const referencedIds = [...attributes.matchAll(LOCAL_REFERENCE)].map(
        match => match[1],
      );
      const element = { name, attributes, children: [], referencedIds };
      elements.push(element);
      parent?.children.push(element);
      if (!attributes.endsWith('/')) {
        openElements.push(element);
      }
    }
  }
  return openElements.length === 0 ? elements : null;
}

/** False for a reference cycle, and for references that multiply the work of drawing. */
function hasBoundedDrawing(elements: SvgElement[]): boolean {
  const elementsById = new Map(
    elements.map(element => [getAttribute(element.attributes, 'id'), element]),
  );
  let drawnCount = 0;

  function visitElement(element: SvgElement, depth: number): boolean {
    drawnCount += 1;
    if (depth > MAX_DRAWING_DEPTH || drawnCount > MAX_DRAWN_ELEMENT_COUNT) {
      return false;
    }
    const targets = element.referencedIds.flatMap(
      id => elementsById.get(id) ?? [],
    );
    return [...element.children, ...targets].every(child =>
      visitElement(child, depth + 1),
    );
  }

  return visitElement(elements[0], 0);
}

function hasValidGeometry({ name, attributes }: SvgElement): boolean {
  if (name === 'polygon' || name === 'polyline') {
    const points = getAttribute(attributes, 'points')?.trim();
    return !points || isValidPathData(`M${points}`);
  }
  return (
    name !== 'path' || isValidPathData(getAttribute(attributes, 'd') ?? '')
  );
}

/** `markup` comes from `toDrawableSvg` and starts with an `<svg>` tag. */
export function isWellFormedSvg(markup: string): boolean {
  const elements = parseElements(markup);
  return (
    elements !== null &&
    elements.every(hasValidGeometry) &&
    hasBoundedDrawing(elements)
  );
}
