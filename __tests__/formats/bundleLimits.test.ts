import { strToU8 } from 'fflate';
import { MAX_MEDIA_BYTES } from '../../src/formats/limits';
import { joinBytes } from '../../test-utils/mediaBytes';
import { createBundle } from '../../test-utils/setupFiles';
import {
  encodeJson,
  getRefusal,
  importOnNewDevice,
  toBase64,
} from '../../test-utils/transfer';

describe('limits', () => {
  test('count text in code points', async () => {
    const text = '🧃'.repeat(60);

    expect(
      (await importOnNewDevice(encodeJson(createBundle({ button: { text } }))))
        .slotTexts,
    ).toEqual([[text, null]]);
  });

  test.each<[object, number]>([
    [{ button: { text: 'a'.repeat(61) } }, 60],
    [{ button: { spokenText: 'a'.repeat(201) } }, 200],
    [{ board: { name: 'a'.repeat(41) } }, 40],
  ])('refuse a long text (%#)', async (changes, limit) => {
    expect(await getRefusal(encodeJson(createBundle(changes)))).toMatchObject({
      reason: 'textTooLong',
      limit,
    });
  });

  test('refuse deep nesting', async () => {
    expect(await getRefusal(strToU8(`{"a":${'['.repeat(100_000)}`))).toEqual({
      reason: 'nestedTooDeeply',
      limit: 32,
    });
  });

  test('refuse a media item above 25 MB', async () => {
    const base64 = toBase64(new Uint8Array(MAX_MEDIA_BYTES + 1));

    expect(
      await getRefusal(encodeJson(createBundle({ media: { base64 } }))),
    ).toEqual({ reason: 'itemTooLarge', limit: 25 });
  });

  test('refuse an endless string before its end', async () => {
    const bytes = joinBytes(
      '{"media":[{"base64":"',
      'A'.repeat(2 * MAX_MEDIA_BYTES),
    );

    expect(await getRefusal(bytes)).toEqual({
      reason: 'itemTooLarge',
      limit: 25,
    });
  });
});
