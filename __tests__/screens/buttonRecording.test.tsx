import { act, screen } from '@testing-library/react-native';
import { editJuice, MEDIA_FIELDS } from '../../test-utils/buttonEditor';
import { getButton } from '../../test-utils/queries';
import { advanceTime, readMedia } from '../../test-utils/renderApp';
import { changeAppState, pressButtons } from '../../test-utils/userActions';

async function recordFor(elapsedMs: number, level?: number) {
  const editor = await editJuice();
  await pressButtons('Record');
  await act(async () =>
    editor.services.audioRecorder.reportProgress(elapsedMs, level),
  );
  await advanceTime(0);
  return editor;
}

test('saves a recording with its duration', async () => {
  const { services, readButton } = await recordFor(1800);

  await pressButtons('Stop', 'Save');

  expect(readButton().recordingMs).toBe(1800);
  expect(readMedia(services, readButton().recordingUri)).toEqual(
    services.audioRecorder.bytes,
  );
});

test('shows the elapsed time', async () => {
  await recordFor(2500);

  expect(screen.getByText('2.5 of 10 seconds')).toBeOnTheScreen();
});

test('shows the microphone level', async () => {
  await recordFor(2500, 0.7);

  expect(screen.getByLabelText('Microphone level')).toHaveAccessibilityValue({
    now: 70,
  });
});

test('stops by itself at 10 s', async () => {
  const { readButton } = await recordFor(10_040);

  await pressButtons('Save');

  expect(readButton().recordingMs).toBe(10_000);
});

test('stops soon after 10 s when progress events have ceased', async () => {
  const { services } = await recordFor(1000);

  await advanceTime(10_500);

  expect(services.audioRecorder.isRecording).toBe(false);
});

test('stops and keeps the recording when the app goes to the background', async () => {
  const { services } = await recordFor(1800);

  await changeAppState('background');

  expect(services.audioRecorder.isRecording).toBe(false);
  expect(getButton('Play')).toBeOnTheScreen();
});

test('stops when the screen is left', async () => {
  const { services } = await recordFor(1800);

  await pressButtons('Back', 'Discard');

  expect(services.audioRecorder.isRecording).toBe(false);
});

test('does not keep a recording too short to hold a word', async () => {
  const { readButton } = await recordFor(100);

  await pressButtons('Stop', 'Save');

  expect(readButton().recordingUri).toBeNull();
});

test('reports a recording that could not be written', async () => {
  const { services } = await recordFor(1800);
  services.writeFaults.failOnce();

  await pressButtons('Stop');

  expect(screen.getByText(/The recording didn't work/)).toBeOnTheScreen();
});

test('plays the recording with Play', async () => {
  const { services } = await editJuice(MEDIA_FIELDS);

  await pressButtons('Play');

  expect(services.audioPlayer.playedFileNames).toEqual(['saved.m4a']);
});

test('deletes the recording', async () => {
  const { readButton } = await editJuice(MEDIA_FIELDS);

  await pressButtons('Delete recording', 'Save');

  expect(readButton()).toMatchObject({ recordingUri: null, recordingMs: null });
});
