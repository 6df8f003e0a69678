import { native } from '../../test-utils/libraries/mockLibraries';
import { Platform } from 'react-native';
import { readClipboardImage } from '../../src/services/device/clipboard';

/** Long enough for its base64 to contain line breaks. */
const BYTES = Uint8Array.from({ length: 200 }, (_, index) => index);
const UNREADABLE = { status: 'failed', reason: 'unreadable' };

afterEach(() => jest.useRealTimers());

test('reports a clipboard without an image', async () => {
  expect(await readClipboardImage()).toEqual({
    status: 'failed',
    reason: 'emptyClipboard',
  });
});

test('delivers the original bytes of a JPEG, which hold its orientation', async () => {
  native.clipboard.image = { mimeType: 'image/jpeg', bytes: BYTES };

  expect(await readClipboardImage()).toEqual({ status: 'read', bytes: BYTES });
});

test.each(['image/gif', 'image/tiff', 'image/webp'])(
  'delivers %s as PNG',
  async mimeType => {
    native.clipboard.image = { mimeType, bytes: BYTES };

    expect(await readClipboardImage()).toEqual({
      status: 'read',
      bytes: native.clipboard.pngBytes,
    });
  },
);

test('reports an image that it may not read as unreadable', async () => {
  native.clipboard.image = { mimeType: 'image/png', bytes: BYTES };
  native.clipboard.isAccessDenied = true;

  expect(await readClipboardImage()).toEqual(UNREADABLE);
});

if (Platform.OS === 'ios') {
  test('delivers a HEIC photo as JPEG', async () => {
    native.clipboard.image = { mimeType: 'image/heic', bytes: BYTES };

    expect(await readClipboardImage()).toEqual({
      status: 'read',
      bytes: native.clipboard.jpegBytes,
    });
  });
} else {
  test('times out when the app that holds the image never answers', async () => {
    jest.useFakeTimers();
    native.clipboard.isProviderHung = true;

    const result = readClipboardImage();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await result).toEqual(UNREADABLE);
  });
}
