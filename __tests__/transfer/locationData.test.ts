import { inspectImage } from '../../src/formats/media/inspectMedia';
import { createButton } from '../../test-utils/factories';
import {
  createJpegBytes,
  createPngBytes,
  createPngChunk,
  joinBytes,
  toBigEndian,
} from '../../test-utils/mediaBytes';
import { createObf } from '../../test-utils/setupFiles';
import {
  createZip,
  importOnNewDevice,
  TransferDevice,
} from '../../test-utils/transfer';

const PNG_HEADER_BYTES = 33;
const XMP = '<rdf:Description exif:GPSLatitude="48,51.5N"/>';
/** Orientation 6, and a pointer to a GPS directory with one entry. */
const BIG_ENDIAN_EXIF =
  'MM\0*\0\0\0\x08\0\x02\x01\x12\0\x03\0\0\0\x01\0\x06\0\0' +
  '\x88\x25\0\x04\0\0\0\x01\0\0\0\x26\0\0\0\0' +
  '\0\x01\0\x01\0\x02\0\0\0\x02N\0\0\0\0\0\0\0';
const LITTLE_ENDIAN_EXIF =
  'II*\0\x08\0\0\0\x02\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0' +
  '\x25\x88\x04\0\x01\0\0\0\x26\0\0\0\0\0\0\0' +
  '\x01\0\x01\0\x02\0\x02\0\0\0N\0\0\0\0\0\0\0';

const jpeg = createJpegBytes({ orientation: 6 });
const png = createPngBytes();

/** Replaces the EXIF segment of `jpeg` with an APP1 segment that holds `metadata`. */
function createJpeg(metadata: string): Uint8Array {
  return joinBytes(
    [0xff, 0xd8, 0xff, 0xe1, ...toBigEndian(metadata.length + 2, 2)],
    metadata,
    jpeg.subarray(4 + jpeg[5]),
  );
}

function createPng(chunkType: string, metadata: string): Uint8Array {
  return joinBytes(
    png.subarray(0, PNG_HEADER_BYTES),
    createPngChunk(chunkType, metadata),
    png.subarray(PNG_HEADER_BYTES),
  );
}

function createRiffChunk(type: string, data: Uint8Array | string): Uint8Array {
  const size = toBigEndian(data.length, 4).reverse();
  return joinBytes(type, size, data, data.length % 2 === 1 ? [0] : []);
}

function createWebp(flags: number, ...metadata: Uint8Array[]): Uint8Array {
  return createRiffChunk(
    'RIFF',
    joinBytes(
      'WEBP',
      createRiffChunk('VP8X', joinBytes([flags, 0, 0, 0, 2, 0, 0, 1, 0, 0])),
      createRiffChunk('VP8L', '\x2f\x02\x40\0\0'),
      ...metadata,
    ),
  );
}

async function importPicture(bytes: Uint8Array) {
  const board = createObf([{ image_id: 1 }], {
    images: [{ id: 1, path: 'photo' }],
  });
  const { device, buttons } = await importOnNewDevice(
    createZip({ 'main.obf': board, photo: bytes }),
  );
  return device.readMedia(buttons[0].imageUri) ?? new Uint8Array();
}

const geotaggedJpeg = createJpeg(`Exif\0\0${BIG_ENDIAN_EXIF}`);

test.each([
  ['a JPEG with big-endian EXIF', geotaggedJpeg, jpeg],
  [
    'a JPEG with little-endian EXIF',
    createJpeg(`Exif\0\0${LITTLE_ENDIAN_EXIF}`),
    jpeg,
  ],
  [
    'a JPEG with XMP',
    createJpeg(`http://ns.adobe.com/xap/1.0/\0${XMP}`),
    createJpegBytes({ orientation: 1 }),
  ],
  [
    'a JPEG with an appended second picture',
    joinBytes(geotaggedJpeg, geotaggedJpeg),
    jpeg,
  ],
  ['a PNG with EXIF', createPng('eXIf', BIG_ENDIAN_EXIF), png],
  [
    'a PNG with XMP',
    createPng('iTXt', `XML:com.adobe.xmp\0\0\0\0\0${XMP}`),
    png,
  ],
  [
    'a PNG with a compressed profile',
    createPng('zTXt', 'Raw profile type exif\0\0x'),
    png,
  ],
  [
    'a WebP with EXIF',
    createWebp(0x18, createRiffChunk('EXIF', LITTLE_ENDIAN_EXIF)),
    createWebp(0x10),
  ],
])('%s is imported without its location', async (_, bytes, expected) => {
  expect(await importPicture(bytes)).toEqual(expected);
});

test('a photo keeps its orientation when its location is removed', async () => {
  expect(inspectImage(await importPicture(geotaggedJpeg))?.orientation).toBe(6);
});

test('a photo whose metadata has no location is unchanged', async () => {
  const bytes = createJpeg('http://ns.adobe.com/xap/1.0/\0<rdf:Description/>');

  expect(await importPicture(bytes)).toEqual(bytes);
});

test('a stored photo is exported without its location', async () => {
  const device = new TransferDevice({
    buttons: [createButton({ imageUri: 'photo.jpg' })],
    media: { 'photo.jpg': geotaggedJpeg },
  });

  const archive = Buffer.from(await device.exportBytes('obz'));

  expect(archive.includes(Buffer.from(jpeg))).toBe(true);
  expect(archive.includes(BIG_ENDIAN_EXIF, 0, 'latin1')).toBe(false);
});
