import { native } from '../../test-utils/libraries/mockLibraries';
import { Platform } from 'react-native';
import {
  readCameraImage,
  readLibraryImage,
} from '../../src/services/device/imagePicker';
import {
  addFile,
  files,
  TEMPORARY_DIRECTORY,
} from '../../test-utils/libraries/fs';

describe.each([
  ['camera', readCameraImage],
  ['photo library', readLibraryImage],
])('the %s', (_name, readImage) => {
  test('delivers the bytes of the photo', async () => {
    expect(await readImage()).toEqual({
      status: 'read',
      bytes: native.imagePicker.photoBytes,
    });
  });

  test('is asked for at most 1024 px at 80%', async () => {
    await readImage();

    expect(native.imagePicker.requests).toMatchObject([
      { maxWidth: 1024, maxHeight: 1024, quality: 0.8 },
    ]);
  });

  test('removes its own temporary files and no others', async () => {
    const otherPath = `${TEMPORARY_DIRECTORY}/other.txt`;
    addFile(otherPath, new Uint8Array(1));

    await readImage();

    expect([...files.keys()]).toEqual([otherPath]);
  });

  test('can be cancelled', async () => {
    native.imagePicker.response = { didCancel: true };

    expect(await readImage()).toEqual({ status: 'cancelled' });
  });

  test.each([
    ['camera_unavailable', 'noCamera'],
    ['permission', 'permissionDenied'],
    ['others', 'unreadable'],
  ] as const)('reports the error code %s as %s', async (errorCode, reason) => {
    native.imagePicker.response = { errorCode };

    expect(await readImage()).toEqual({ status: 'failed', reason });
  });

  test('reports a photo that failed to load as unreadable', async () => {
    native.imagePicker.photoBytes = null;

    expect(await readImage()).toEqual({
      status: 'failed',
      reason: 'unreadable',
    });
  });
});

test('the photo library needs no permission', async () => {
  native.permissions.status = 'blocked';

  expect(await readLibraryImage()).toMatchObject({ status: 'read' });
});

if (Platform.OS === 'ios') {
  test.each([
    ['blocked', 'permissionDenied'],
    ['unavailable', 'noCamera'],
  ] as const)(
    'a camera that is %s stays closed and reports %s',
    async (status, reason) => {
      native.permissions.status = status;

      expect(await readCameraImage()).toEqual({ status: 'failed', reason });
      expect(native.imagePicker.requests).toEqual([]);
    },
  );
}
