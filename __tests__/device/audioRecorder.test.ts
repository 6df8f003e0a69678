import { native } from '../../test-utils/libraries/mockLibraries';
import { audioRecorder } from '../../src/services/device/audioRecorder';

const PATH = '/app/Caches/sayso/new-directory/recording.m4a';

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
] as const)(
  'maps a %s microphone permission to %s',
  async (status, expected) => {
    native.permissions.status = status;

    expect(await audioRecorder.requestPermission()).toBe(expected);
  },
);

test('records into a directory that does not exist yet', async () => {
  await audioRecorder.start(PATH, jest.fn());

  expect(native.sound.recordingPath).toBe(PATH);
});

test('records mono at 64 kbit/s', async () => {
  await audioRecorder.start(PATH, jest.fn());

  expect(native.sound.audioSettings).toMatchObject({
    AudioChannels: 1,
    AudioEncodingBitRate: 64_000,
  });
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [0, 1],
  [3, 1],
])('reports %d dB as a level of %d', async (decibels, level) => {
  const onProgress = jest.fn();
  await audioRecorder.start(PATH, onProgress);

  native.sound.emitProgress(120, decibels);

  expect(onProgress.mock.calls).toEqual([[{ elapsedMs: 120, level }]]);
});

test('releases the microphone on stop', async () => {
  await audioRecorder.start(PATH, jest.fn());

  await audioRecorder.stop();

  expect(native.sound.recordingPath).toBeNull();
});

test('reports no progress after a failed stop', async () => {
  const onProgress = jest.fn();
  await audioRecorder.start(PATH, onProgress);
  jest
    .spyOn(native.sound, 'stopRecorder')
    .mockRejectedValue(new Error('stop failed'));

  await expect(audioRecorder.stop()).rejects.toThrow('stop failed');
  native.sound.emitProgress(180, 0);

  expect(onProgress).not.toHaveBeenCalled();
});
