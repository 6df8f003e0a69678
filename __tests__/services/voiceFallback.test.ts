import { createPlayback } from '../../src/services/playback/playback';
import { FakeAudioPlayer } from '../../test-utils/fakes/FakeAudioPlayer';
import { FakeSpeech } from '../../test-utils/fakes/FakeSpeech';

const PREFERENCES = {
  voiceId: 'en-gb-1',
  languageTags: ['en-GB'],
  rate: 1,
  pitch: 1,
};
const JUICE = { text: 'Juice', recording: null };

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function createConfiguredPlayback(speech: FakeSpeech) {
  jest.useFakeTimers();
  const playback = createPlayback(speech, new FakeAudioPlayer());
  playback.setSpeechPreferences(PREFERENCES);
  await flushPromises();
  return playback;
}

async function failUtterances(speech: FakeSpeech, failureCount: number) {
  for (let index = 0; index < failureCount; index++) {
    speech.finish('failed');
    await flushPromises();
  }
}

function getLastVoiceId(speech: FakeSpeech) {
  return speech.utterances.at(-1)?.options?.voice.id;
}

test('speaks in another voice of the language when the engine rejects a listed voice', async () => {
  const speech = new FakeSpeech();
  const listedVoices = speech.voices;
  speech.listVoices = async () => listedVoices;
  speech.voices = listedVoices.slice(1);
  const playback = await createConfiguredPlayback(speech);

  playback.play(JUICE);
  await flushPromises();

  expect(getLastVoiceId(speech)).toBe('en-us-1');
});

test('keeps speaking when the voices cannot be listed again', async () => {
  const speech = new FakeSpeech();
  const playback = await createConfiguredPlayback(speech);
  speech.listVoices = () => Promise.reject(new Error('Injected failure'));
  playback.setSpeechPreferences({ ...PREFERENCES });

  playback.play(JUICE);
  await flushPromises();

  expect(speech.spokenTexts).toEqual(['Juice']);
});

test('keeps the chosen voice after one failed utterance', async () => {
  const speech = new FakeSpeech();
  const playback = await createConfiguredPlayback(speech);

  playback.play(JUICE);
  await failUtterances(speech, 1);

  expect(speech.activeText).toBe('Juice');
  expect(getLastVoiceId(speech)).toBe('en-gb-1');
});

test('speaks in another voice of the language after two failed utterances', async () => {
  const speech = new FakeSpeech();
  const playback = await createConfiguredPlayback(speech);

  playback.play(JUICE);
  await failUtterances(speech, 2);

  expect(speech.activeText).toBe('Juice');
  expect(getLastVoiceId(speech)).toBe('en-us-1');
});

test('returns to the chosen voice on the press after a substitution', async () => {
  const speech = new FakeSpeech();
  const playback = await createConfiguredPlayback(speech);
  playback.play(JUICE);
  await failUtterances(speech, 2);

  playback.play(JUICE);
  await flushPromises();

  expect(getLastVoiceId(speech)).toBe('en-gb-1');
});
