import { removeUnusedFiles } from '../../src/store/mediaThunks';
import { buttonDeleted } from '../../src/store/setupSlice';
import { launchStore } from '../../test-utils/launchStore';
import { SAMPLE_DATA } from '../../test-utils/sampleSetup';
import { TransferDevice } from '../../test-utils/transfer';

function hasUnreportedDataLoss(device: TransferDevice): boolean {
  return device.store.getState().settings.hasUnreportedDataLoss;
}

describe('when the buttons key has vanished', () => {
  function createDevice() {
    const device = new TransferDevice(SAMPLE_DATA);
    device.services.storage.values.delete('buttons');
    device.restart();
    return device;
  }

  test('the loss is reported', () => {
    expect(hasUnreportedDataLoss(createDevice())).toBe(true);
  });

  test('the clean-up keeps the media', async () => {
    const device = createDevice();

    await device.store.dispatch(removeUnusedFiles(device.store.getState()));

    expect(device.readMedia('photo.jpg')).toBe(SAMPLE_DATA.media['photo.jpg']);
  });
});

describe('a broken journal', () => {
  function createDevice() {
    const device = new TransferDevice(SAMPLE_DATA);
    device.services.storage.values.set('journal', '{broken');
    return device;
  }

  test('is reported', () => {
    const device = createDevice();

    device.restart();

    expect(hasUnreportedDataLoss(device)).toBe(true);
  });

  test('is backed up only once', () => {
    const device = createDevice();

    device.restart();
    device.restart();

    const { values } = device.services.storage;
    expect([...values].filter(([key]) => key.includes('journal'))).toEqual([
      ['backup.journal.1', '{broken'],
    ]);
  });

  test.each([0, 1, 2, 3])(
    'does not prevent the launch when writes fail after %i',
    writeCount => {
      const { services, setup } = createDevice();
      services.writeFaults.failFrom(writeCount);

      expect(launchStore(services).getState().setup).toEqual(setup);
    },
  );
});

test('a journal whose read fails is applied by the next launch that can read it', () => {
  const device = new TransferDevice(SAMPLE_DATA);
  const { storage, writeFaults } = device.services;
  writeFaults.failFrom(1);
  device.store.dispatch(buttonDeleted('juice'));
  const expectedSetup = device.setup;
  storage.unreadableKeys.add('journal');
  device.restart();

  storage.unreadableKeys.clear();
  device.restart();

  expect(device.setup).toEqual(expectedSetup);
});
