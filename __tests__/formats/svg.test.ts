import { strFromU8, strToU8 } from 'fflate';
import { parse } from 'react-native-svg';
import { acceptMedia } from '../../src/formats/media/acceptMedia';
import { toDrawableSvg } from '../../src/domain/svg/svgMarkup';
import { createSvgBytes } from '../../test-utils/mediaBytes';

const REMOTE_URL = 'https://example.invalid/a.png';

function wrapInSvg(content: string): string {
  return strFromU8(createSvgBytes(content));
}

function acceptSvg(markup: string): string | null {
  const media = acceptMedia(strToU8(markup), 'image');
  return media && Buffer.from(media.bytes).toString();
}

const ILLUSTRATOR_SVG = `\ufeff<?xml version="1.0" encoding="utf-8"?>
<!-- Generator: a drawing program -->
<!DOCTYPE svg PUBLIC "-//W3C//DTD SVG 1.1//EN" "http://www.w3.org/Graphics/SVG/1.1/DTD/svg11.dtd" [
  <!ENTITY ns_svg "http://www.w3.org/2000/svg">
  <!ENTITY st0 "fill:#FF0000">
]>
<svg xmlns="&ns_svg;" width="72pt" height="36pt"><rect style="&st0;" width="9" height="9"/></svg>`;

describe('a harmless SVG stays byte-identical', () => {
  test.each([
    ILLUSTRATOR_SVG,
    wrapInSvg(
      '<defs><path id="a" d="M0 0h1"/></defs><use xlink:href = \'#a\'/>',
    ),
    wrapInSvg(
      '<style><![CDATA[g > .a{fill:url("#b")}]]></style><linearGradient id="b"/>',
    ),
    wrapInSvg('<image href="data:image/png;base64,AAAA"/>'),
    wrapInSvg(
      '<path d="M1.5.5-1e-3,2a1 1 0 011 1z&#10;m1 1"/><polygon points="0,0 1,1 2,0 "/>',
    ),
    wrapInSvg('<text export-filename="C:\\Users\\a.png">Thé &amp; café</text>'),
  ])('%#', markup => {
    expect(acceptSvg(markup)).toBe(markup);
  });
});

describe('an SVG that could request a URL', () => {
  test.each([
    ['href', wrapInSvg(`<image href="${REMOTE_URL}"/>`)],
    ['xlink:href', wrapInSvg(`<image xlink:href\n=\n'${REMOTE_URL}'/>`)],
    [
      'the React Native prop name',
      wrapInSvg(`<image xlinkHref="${REMOTE_URL}"/>`),
    ],
    [
      'an href after a decoy',
      wrapInSvg(`<image id='href="#' href="${REMOTE_URL}"/>`),
    ],
    [
      'a URL without a scheme',
      wrapInSvg('<use href="//example.invalid/a.svg#b"/>'),
    ],
    ['a paint', wrapInSvg(`<rect fill="URL( '${REMOTE_URL}' )"/>`)],
    ['a font', wrapInSvg(`<style>@font-face{src:url(${REMOTE_URL})}</style>`)],
    ['@import', wrapInSvg(`<style>@import "${REMOTE_URL}";</style>`)],
    [
      'embedded HTML',
      wrapInSvg(`<foreignObject><img src="${REMOTE_URL}"/></foreignObject>`),
    ],
    ['a script', wrapInSvg(`<script>load("${REMOTE_URL}")</script>`)],
    ['an event handler', wrapInSvg(`<g onLoad="load('${REMOTE_URL}')"/>`)],
    [
      'a style sheet',
      `<?xml-stylesheet href="${REMOTE_URL}"?>${wrapInSvg('')}`,
    ],
    [
      'an external entity',
      `<!DOCTYPE svg [<!ENTITY a SYSTEM "${REMOTE_URL}">]>${wrapInSvg('')}`,
    ],
  ])('through %s loses the URL and keeps its drawing', (_, markup) => {
    const accepted = acceptSvg(
      markup.replace('</svg>', '<circle r="1"/></svg>'),
    );

    expect(accepted).toContain('<circle r="1"/>');
    expect(accepted).not.toContain('example.invalid');
  });

  test.each([
    ['a CSS escape', wrapInSvg(`<rect style="fill:u\\72l(${REMOTE_URL})"/>`)],
    [
      'a character reference',
      wrapInSvg(`<rect fill="&#117;rl(${REMOTE_URL})"/>`),
    ],
    ['a comment', wrapInSvg(`<image hr<!-- -->ef="${REMOTE_URL}"/>`)],
    [
      'an entity',
      `<!DOCTYPE svg [<!ENTITY a "re">]>${wrapInSvg(`<image h&a;f="${REMOTE_URL}"/>`)}`,
    ],
  ])('concealed by %s is refused', (_, markup) => {
    expect(acceptSvg(markup)).toBeNull();
  });
});

describe('an SVG that cannot be drawn is refused', () => {
  const doublingGroups = Array.from(
    { length: 30 },
    (_, index) =>
      `<g id="g${index}"><use href="#g${index + 1}"/><use href="#g${index + 1}"/></g>`,
  );

  test.each([
    ['an HTML page', '<html><svg/></html>'],
    ['unbalanced tags', wrapInSvg('<g><rect/>')],
    ['an unquoted attribute', wrapInSvg('<rect width=1/>')],
    ['a second root', wrapInSvg('') + wrapInSvg('')],
    ['a reference cycle', wrapInSvg('<g id="a"><use href="#a"/></g>')],
    [
      'a reference cycle through a style rule',
      wrapInSvg(
        '<style>.b{fill:url(#a)}</style><pattern id="a"><rect class="b"/></pattern>',
      ),
    ],
    ['references that multiply', wrapInSvg(doublingGroups.join(''))],
    ['deep nesting', wrapInSvg('<g>'.repeat(200) + '</g>'.repeat(200))],
    ['a word in path data', wrapInSvg('<path d="M0 0 NaN 1"/>')],
    [
      'too few arguments in path data',
      wrapInSvg(`<path d="M0 0 C${'11 '.repeat(601)}"/>`),
    ],
    ['an odd number of coordinates', wrapInSvg('<polyline points="0 0 1"/>')],
  ])('with %s', (_, markup) => {
    expect(acceptSvg(markup)).toBeNull();
  });
});

describe('the drawable form', () => {
  test('of an SVG with entities is parsed by react-native-svg', () => {
    expect(parse(toDrawableSvg(ILLUSTRATOR_SVG))?.children).toMatchObject([
      { props: { style: { fill: '#FF0000' } } },
    ]);
  });

  test('has a viewBox, so that it scales', () => {
    expect(parse(toDrawableSvg(ILLUSTRATOR_SVG))?.props.viewBox).toBe(
      '0 0 96 48',
    );
  });

  test('applies style rules by specificity, then by order', () => {
    const css =
      '<![CDATA[ #c{opacity:1} .a, .b{fill:red;opacity:0} /* x */ .a{fill:blue} rect{fill:none;stroke:red;x} ]]>';
    const markup = wrapInSvg(
      `<style type="text/css">${css}</style><rect id="c" class="a b" style="stroke:green"/>`,
    );

    expect(parse(toDrawableSvg(markup))?.children).toMatchObject([
      { props: { style: { fill: 'blue', opacity: '1', stroke: 'green' } } },
    ]);
  });

  test('shows the content of links and switches', () => {
    expect(toDrawableSvg(wrapInSvg('<switch><a><rect/></a></switch>'))).toBe(
      wrapInSvg('<g><g><rect/></g></g>'),
    );
  });
});
