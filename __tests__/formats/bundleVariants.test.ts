import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, strToU8 } from 'fflate';
import { SAMPLE_DATA } from '../../test-utils/sampleSetup';
import {
  importOnNewDevice,
  toBase64,
  TransferDevice,
} from '../../test-utils/transfer';

function reverseKeys(_key: string, value: unknown): unknown {
  return typeof value === 'object' && value !== null && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

function replaceBase64(
  json: string,
  transform: (base64: string) => string,
): string {
  return json.replace(/(?<="base64":")[^"]+/g, transform);
}

function replaceDates(date: string) {
  return (json: string) => json.replaceAll('2026-01-01T00:00:00.000Z', date);
}

test.each<[string, (json: string) => string]>([
  ['a byte-order mark', json => `\ufeff${json}`],
  [
    'tabs and CRLF',
    json =>
      JSON.stringify(JSON.parse(json), null, '\t').replaceAll('\n', '\r\n'),
  ],
  ['no whitespace', json => JSON.stringify(JSON.parse(json))],
  ['blank lines around it', json => `\n\n${json}\n\n`],
  ['reversed keys', json => JSON.stringify(JSON.parse(json), reverseKeys)],
  [
    'escaped non-ASCII text',
    json => json.replace(/[\u0080-\uffff]/g, escapeCharacter),
  ],
  ['escaped slashes', json => json.replaceAll('/', '\\/')],
  [
    'lower-case colours',
    json => json.replace(/#[0-9A-F]{6}/g, color => color.toLowerCase()),
  ],
  [
    'numbers with decimals',
    json => json.replace(/(?<="(?:formatVersion|layout)":)\d/g, '$&.0'),
  ],
  [
    'wrapped base64',
    json => replaceBase64(json, text => text.replace(/.{76}/g, '$&\\r\\n')),
  ],
  [
    'unpadded base64',
    json => replaceBase64(json, text => text.replaceAll('=', '')),
  ],
  [
    'other MIME spellings',
    json => json.replace('audio/mp4', 'Audio/x-m4a; codecs=aac'),
  ],
  ['dates with an offset', replaceDates('2026-01-01T01:00:00+01:00')],
  ['dates with microseconds', replaceDates('2026-01-01 00:00:00.000000+0000')],
  ['dates in the basic format', replaceDates('20260101T000000Z')],
])('a bundle saved again with %s imports the same', async (_, resave) => {
  const source = new TransferDevice(SAMPLE_DATA);
  const json = strFromU8(await source.exportBytes('bundle'));
  expect(resave(json)).not.toBe(json);

  const { device } = await importOnNewDevice(strToU8(resave(json)));

  expect(device.describeSetup()).toEqual(source.describeSetup());
});

test('a bundle exported in format version 1 opens whole', async () => {
  const bytes = readFileSync(join(__dirname, '../fixtures/bundle-v1.json'));
  const bundle = JSON.parse(bytes.toString());

  const { device, buttons, boards } = await importOnNewDevice(bytes);

  const findMediaId = (fileName: string | null) => {
    const content = device.readMedia(fileName);
    return (
      content &&
      bundle.media.find(
        ({ base64 }: { base64: string }) => base64 === toBase64(content),
      ).id
    );
  };
  expect(
    buttons.map(button => ({
      ...button,
      imageUri: findMediaId(button.imageUri),
      recordingUri: findMediaId(button.recordingUri),
    })),
  ).toMatchObject(bundle.buttons);
  expect(boards).toMatchObject(bundle.boards);
  expect(device.store.getState().settings).toMatchObject(bundle.settings);
});
