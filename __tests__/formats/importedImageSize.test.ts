import { createPngBytes } from '../../test-utils/mediaBytes';
import {
  createBundle,
  createObf,
  toDataUri,
} from '../../test-utils/setupFiles';
import { encodeJson, importOnNewDevice } from '../../test-utils/transfer';

const TIMESTAMP = '2026-01-01T00:00:00.000Z';

function createEditedObf(size: object) {
  const extension = {
    id: 'b1',
    recordingMs: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...size,
  };
  return createObf([{ image_id: 1, ext_sayso: extension }], {
    images: [{ id: 1, data: toDataUri('image/png', createPngBytes()) }],
  });
}

describe.each([
  ['a bundle', (size: object) => createBundle({ button: size })],
  ['a board that Sayso exported', createEditedObf],
])('a 3×2 picture in %s', (_, createFile) => {
  test.each([
    [300, 200, 300, 200],
    [0, 0, 3, 2],
    [300, 0, 3, 2],
    [1024, 1024, 3, 2],
    [2, 3, 3, 2],
  ])(
    'declared as %i×%i is laid out as %i×%i',
    async (imageWidth, imageHeight, expectedWidth, expectedHeight) => {
      const file = createFile({ imageWidth, imageHeight });

      const { buttons } = await importOnNewDevice(encodeJson(file));

      expect(buttons[0]).toMatchObject({
        imageWidth: expectedWidth,
        imageHeight: expectedHeight,
      });
    },
  );
});
