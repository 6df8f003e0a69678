import fc from 'fast-check';
import { PAPER_SIZES } from '../../src/domain/paper';
import {
  formatPrintHtml,
  type PrintPage,
} from '../../src/formats/print/printHtml';

function createPage(text: string, bgColor = '#FFFFFF'): PrintPage {
  return {
    name: text,
    buttons: [{ text, bgColor, image: null }, null],
    captions: [],
  };
}

function formatHtml(page: PrintPage): string {
  return formatPrintHtml(page.name, [page], PAPER_SIZES.a4);
}

function listTagNames(html: string): Set<string> {
  return new Set(html.match(/<[^\s>]*/g));
}

test('escapes markup in button text', () => {
  expect(formatHtml(createPage('<b>&"'))).toContain(
    '>&#60;b&#62;&#38;&#34;</text>',
  );
});

test('never lets text add an element', () => {
  const expectedTagNames = listTagNames(formatHtml(createPage('Juice')));
  const textArbitrary = fc.string({
    unit: fc.constantFrom('<', '>', '/', '"', '&', 'b', '</text>', '<!--'),
    minLength: 1,
  });

  fc.assert(
    fc.property(textArbitrary, text => {
      expect(listTagNames(formatHtml(createPage(text)))).toEqual(
        expectedTagNames,
      );
    }),
  );
});

test('prints white text on a dark button', () => {
  const html = formatHtml(createPage('Stop', '#1D4ED8'));

  expect(html).toMatch(/fill="#1D4ED8".*fill="#FFFFFF">Stop</);
});

test('leaves an empty slot blank', () => {
  expect(formatHtml(createPage('Juice')).match(/<rect /g)).toHaveLength(1);
});

test('prints the step captions', () => {
  const page = { ...createPage('Shoes'), captions: ['First', 'Then'] };

  expect(formatHtml(page)).toMatch(/>First<.*>Then</);
});
