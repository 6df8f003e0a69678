import { native } from '../../test-utils/libraries/mockLibraries';
import { createAudioPlayer } from '../../src/services/device/audioPlayer';
import { addFile } from '../../test-utils/libraries/fs';

const PATH = '/app/Documents/media/juice.m4a';

async function startPlayback() {
  addFile(PATH, new Uint8Array(1));
  const player = createAudioPlayer();
  const onEnd = jest.fn();
  await player.play(PATH, onEnd);
  return { player, onEnd };
}

test('plays the file', async () => {
  await startPlayback();

  expect(native.sound.playingPath).toBe(PATH);
});

test('rejects an absent file', async () => {
  await expect(createAudioPlayer().play(PATH, jest.fn())).rejects.toThrow(
    'ENOENT',
  );
});

test('reports the end once', async () => {
  const { onEnd } = await startPlayback();

  native.sound.endListener?.();
  native.sound.endListener?.();

  expect(onEnd.mock.calls).toEqual([['finished']]);
});

test('stops without reporting an end', async () => {
  const { player, onEnd } = await startPlayback();

  await player.stop();
  native.sound.endListener?.();

  expect(native.sound.playingPath).toBeNull();
  expect(onEnd).not.toHaveBeenCalled();
});

test('ignores the late end event of an earlier recording', async () => {
  const { player, onEnd } = await startPlayback();
  const emitEarlierEnd = native.sound.endListener;
  await player.stop();
  await player.play(PATH, onEnd);

  emitEarlierEnd?.();

  expect(onEnd).not.toHaveBeenCalled();
});
