import fc from 'fast-check';
import { ImportError } from '../../src/formats/importError';
import { createJsonBuilder } from '../../src/formats/json/jsonBuilder';
import { streamJsonObject } from '../../src/formats/json/streamJsonObject';
import { encodeJson } from '../../test-utils/transfer';

function parseInPieces(text: string, pieceLength: number) {
  const builder = createJsonBuilder([]);
  for (let offset = 0; offset < text.length; offset += pieceLength) {
    builder.write(text.slice(offset, offset + pieceLength));
  }
  builder.close();
  return builder.root;
}

test('agrees with JSON.parse wherever the text is split', () => {
  fc.assert(
    fc.property(
      fc.dictionary(
        fc.string(),
        fc.jsonValue({ stringUnit: 'binary', maxDepth: 4 }),
      ),
      fc.integer({ min: 1, max: 9 }),
      (value, pieceLength) => {
        const text = JSON.stringify(value).replace(
          /[é-ÿ\u3000-\ud7ff]/g,
          character =>
            `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
        );

        expect(JSON.stringify(parseInPieces(text, pieceLength))).toBe(
          JSON.stringify(value),
        );
      },
    ),
    { numRuns: 300 },
  );
});

test.each([
  '{"a":1',
  '{"a":"b',
  '{"a"}',
  '{"a":1,"b"}',
  '{"a":1}{}',
  '{"a":1}"b"',
  '{"a":[1,]}',
  '{"a":1,\0"b":2}',
])('refuses %j', text => {
  expect(() => parseInPieces(text, 100)).toThrow(ImportError);
});

test('hands out each streamed element when it completes, and does not keep it', () => {
  const builder = createJsonBuilder(['media']);

  expect(builder.write('{"media":[{"id":[1]},{"id"')).toEqual([
    { key: 'media', value: { id: [1] } },
  ]);
  expect(builder.write(':2}]}')).toEqual([{ key: 'media', value: { id: 2 } }]);
  expect(builder.root).toEqual({ media: [] });
});

test('decodes a character that spans two read chunks', async () => {
  const value = { text: '水'.repeat(200_000) };
  const bytes = encodeJson(value);
  const source = {
    size: bytes.length,
    read: async (position: number, length: number) =>
      bytes.subarray(position, position + length),
  };

  expect(await streamJsonObject(source, {}, async () => {})).toEqual(value);
});
