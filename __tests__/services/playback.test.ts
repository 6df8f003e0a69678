import type { Sound } from '../../src/domain/sound';
import { createPlayback } from '../../src/services/playback/playback';
import { FakeAudioPlayer } from '../../test-utils/fakes/FakeAudioPlayer';
import { FakeSpeech } from '../../test-utils/fakes/FakeSpeech';

const PREFERENCES = { voiceId: null, languageTags: ['en'], rate: 1, pitch: 1 };
const JUICE: Sound = { text: 'Juice', recording: null };
const RECORDED_MILK: Sound = {
  text: 'Milk',
  recording: { path: '/milk.m4a', durationMs: 1000 },
};

const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

async function createOutputs(speech = new FakeSpeech()) {
  jest.useFakeTimers();
  const audioPlayer = new FakeAudioPlayer();
  const playback = createPlayback(speech, audioPlayer);
  playback.setSpeechPreferences(PREFERENCES);
  await advanceTime();
  return { playback, speech, audioPlayer };
}

test('requests speech before play returns', async () => {
  const { playback, speech } = await createOutputs();

  playback.play(JUICE);

  expect(speech.spokenTexts).toEqual(['Juice']);
});

test('speaks a press made while the engine is still starting', async () => {
  const speech = new FakeSpeech();
  speech.listVoices = () =>
    new Promise(resolve => setTimeout(() => resolve(speech.voices), 4000));
  const { playback } = await createOutputs(speech);

  playback.play(JUICE);
  await advanceTime(4000);

  expect(speech.spokenTexts).toEqual(['Juice']);
});

test('stops speech for a recording', async () => {
  const { playback, speech, audioPlayer } = await createOutputs();

  playback.play(JUICE);
  playback.play(RECORDED_MILK);
  await advanceTime();

  expect([speech.activeText, audioPlayer.isPlaying]).toEqual([null, true]);
});

test('stops a recording for speech', async () => {
  const { playback, speech, audioPlayer } = await createOutputs();

  playback.play(RECORDED_MILK);
  playback.play(JUICE);
  await advanceTime();

  expect([speech.activeText, audioPlayer.isPlaying]).toEqual(['Juice', false]);
});

test('speaks the text of a recording that cannot start', async () => {
  const { playback, speech, audioPlayer } = await createOutputs();
  audioPlayer.shouldFail = true;

  playback.play(RECORDED_MILK);
  await advanceTime();

  expect(speech.spokenTexts).toEqual(['Milk']);
});

test('speaks the text of a recording that fails midway', async () => {
  const { playback, speech, audioPlayer } = await createOutputs();

  playback.play(RECORDED_MILK);
  audioPlayer.finish('failed');
  await advanceTime();

  expect(speech.spokenTexts).toEqual(['Milk']);
});

test('speaks the text of a recording whose start never settles', async () => {
  const { playback, speech, audioPlayer } = await createOutputs();
  audioPlayer.play = () => new Promise(() => {});

  playback.play(RECORDED_MILK);
  await advanceTime(1500);

  expect(speech.spokenTexts).toEqual(['Milk']);
});

test('speaks the next press when a stop never settles', async () => {
  const { playback, speech, audioPlayer } = await createOutputs();
  audioPlayer.stop = () => new Promise(() => {});

  playback.play(RECORDED_MILK);
  playback.play(JUICE);
  await advanceTime(1500);

  expect(speech.spokenTexts).toEqual(['Juice']);
});

test('tries another voice when the voice is removed during use', async () => {
  const { playback, speech } = await createOutputs();
  speech.voices = speech.voices.slice(1);

  playback.play(JUICE);
  speech.finish('failed');
  await advanceTime();

  expect(speech.utterances.at(-1)?.options?.voice.id).toBe('en-us-1');
});

test('speaks nothing and ends when no voice is installed', async () => {
  const speech = new FakeSpeech();
  speech.voices = [];
  const { playback } = await createOutputs(speech);
  const onEnd = jest.fn();

  playback.play(JUICE, { onEnd });
  await advanceTime();

  expect(speech.spokenTexts).toEqual([]);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('reports the end of a sound whose end the platform never reports', async () => {
  const { playback } = await createOutputs();
  const onEnd = jest.fn();

  playback.play(RECORDED_MILK, { onEnd });
  await advanceTime(4000);

  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('returns to the preferences after a sound with overrides', async () => {
  const { playback, speech } = await createOutputs();

  playback.play(JUICE, { speechOverrides: { pitch: 2 } });
  await advanceTime();
  playback.play(JUICE);
  await advanceTime();

  expect(speech.utterances.map(({ options }) => options?.pitch)).toEqual([
    2, 1,
  ]);
});
