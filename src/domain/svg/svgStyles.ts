import { getAttribute } from './svgAttributes';

/** Bounds the growth of a document whose rules match many elements. */
const MAX_INLINED_LENGTH = 500_000;

const STYLE_ELEMENT = /<style(?:\s[^<>]*)?(?<!\/)>([^]*?)(?:<\/style\s*>|$)/g;
const CSS_NOISE = /\/\*[^]*?(?:\*\/|$)|<!\[CDATA\[|\]\]>/g;
const OPENING_TAG = /<(\w+)((?:\s+[\w:.-]+\s*=\s*(?:"[^"<]*"|'[^'<]*'))*)/g;
const STYLE_ATTRIBUTE = /\sstyle\s*=\s*(?:"[^"]*"|'[^']*')/;

interface Rule {
  index: number;
  declarations: string;
}

function indexRules(css: string): Map<string, Rule[]> {
  const rulesBySelector = new Map<string, Rule[]>();
  css
    .replace(CSS_NOISE, '')
    .split('}')
    .forEach((text, index) => {
      const [selectors, declarations, nestedRule] = text.split('{');
      if (declarations === undefined || nestedRule !== undefined) {
        return;
      }
      for (const selector of selectors.split(',').map(part => part.trim())) {
        const rules = rulesBySelector.get(selector) ?? [];
        rules.push({ index, declarations });
        rulesBySelector.set(selector, rules);
      }
    });
  return rulesBySelector;
}

/** Returns the selectors that match an element, grouped by rising specificity. */
function listSelectors(name: string, attributes: string): string[][] {
  const classNames = getAttribute(attributes, 'class')?.match(/\S+/g) ?? [];
  return [
    [name],
    classNames.map(className => `.${className}`),
    classNames.map(className => `${name}.${className}`),
    [`#${getAttribute(attributes, 'id') ?? ''}`],
  ];
}

/** react-native-svg throws on a declaration without a colon. */
function formatStyle(declarationLists: string[]): string {
  return declarationLists
    .flatMap(list => list.split(';'))
    .filter(declaration => declaration.includes(':'))
    .map(declaration => declaration.replace('!important', '').trim())
    .join(';')
    .replace(/["<]/g, "'");
}

/**
 * Moves the rules of `<style>` elements into `style` attributes, which is all
 * that `SvgXml` reads. It handles the type, class and id selectors that drawing
 * programs write. `SvgCss` would add two CSS engines to the Player's launch.
 */
export function inlineSvgStyles(markup: string): string {
  const css = [...markup.matchAll(STYLE_ELEMENT)].map(match => match[1]);
  if (css.length === 0) {
    return markup;
  }
  const rulesBySelector = indexRules(css.join('\n'));
  let remainingLength = MAX_INLINED_LENGTH;

  function findDeclarations(selectors: string[]): string[] {
    const rules: Rule[] = [];
    for (const selector of selectors) {
      for (const rule of rulesBySelector.get(selector) ?? []) {
        remainingLength -= rule.declarations.length + 1;
        if (remainingLength < 0) {
          return [];
        }
        rules.push(rule);
      }
    }
    return rules
      .sort((a, b) => a.index - b.index)
      .map(rule => rule.declarations);
  }

  return markup
    .replace(STYLE_ELEMENT, '')
    .replace(OPENING_TAG, (tag, name: string, attributes: string) => {
      const matches = listSelectors(name, attributes).flatMap(findDeclarations);
      if (matches.length === 0) {
        return tag;
      }
      const style = formatStyle([
        ...matches,
        getAttribute(attributes, 'style') ?? '',
      ]);
      return `${tag.replace(STYLE_ATTRIBUTE, '')} style="${style}"`;
    });
}
