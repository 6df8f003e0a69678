import fc from 'fast-check';
import { createButton } from '../../test-utils/factories';
import { createJpegBytes } from '../../test-utils/mediaBytes';
import { deviceDataArbitrary, SAMPLE_DATA } from '../../test-utils/sampleSetup';
import { importOnNewDevice, TransferDevice } from '../../test-utils/transfer';

async function expectIdentity(
  source: TransferDevice,
  format: 'bundle' | 'obz',
) {
  const { device, omissions } = await importOnNewDevice(
    await source.exportBytes(format),
  );

  expect(device.describeSetup()).toEqual(source.describeSetup());
  expect(omissions).toEqual({});
}

describe.each(['bundle', 'obz'] as const)(
  'export then import as %s',
  format => {
    test('restores every field, and media byte for byte', async () => {
      await expectIdentity(new TransferDevice(SAMPLE_DATA), format);
    });

    test('restores an empty setup', async () => {
      await expectIdentity(new TransferDevice(), format);
    });

    test('restores a photo that spans many read chunks', async () => {
      const source = new TransferDevice({
        media: { 'large.jpg': createJpegBytes({ byteCount: 1_000_000 }) },
        buttons: [
          createButton({
            imageUri: 'large.jpg',
            imageWidth: 64,
            imageHeight: 48,
          }),
        ],
      });

      await expectIdentity(source, format);
    });

    test('is the identity for any setup', async () => {
      await fc.assert(
        fc.asyncProperty(deviceDataArbitrary, data =>
          expectIdentity(new TransferDevice(data), format),
        ),
      );
    });

    test('stores a picture that two buttons share once', async () => {
      const source = new TransferDevice({
        media: SAMPLE_DATA.media,
        buttons: ['Yes', 'No'].map(text =>
          createButton({ text, imageUri: 'photo.jpg' }),
        ),
      });

      const { device } = await importOnNewDevice(
        await source.exportBytes(format),
      );

      expect(device.takeSnapshot().paths).toHaveLength(1);
    });
  },
);
