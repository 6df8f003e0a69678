import { native } from '../../test-utils/libraries/mockLibraries';
import fc from 'fast-check';
import { Platform } from 'react-native';
import { createSpeech } from '../../src/services/device/speech';

const VOICE = { id: 'daniel', name: 'daniel', languageTag: 'en-GB' };
const OPTIONS = { voice: VOICE, rate: 1, pitch: 1 };

async function createConfiguredSpeech() {
  const speech = createSpeech();
  await speech.configure(OPTIONS);
  return speech;
}

describe('listVoices', () => {
  test('waits for the engine', async () => {
    expect(await createSpeech().listVoices()).toEqual([VOICE]);
  });

  test('resolves with no voices when there is no engine', async () => {
    native.tts.hasEngine = false;

    expect(await createSpeech().listVoices()).toEqual([]);
  });
});

describe('configure', () => {
  test('selects the voice', async () => {
    await createConfiguredSpeech();

    expect(native.tts.voiceId).toBe('daniel');
  });

  test('speaks with the silent switch on', async () => {
    await createConfiguredSpeech();

    expect(native.tts.silentSwitchBehavior).toBe('ignore');
  });

  test('makes any rate that multiple of normal speed', async () => {
    const speech = createSpeech();
    const rates = fc.double({ min: 0.5, max: 2, noNaN: true });

    await fc.assert(
      fc.asyncProperty(rates, async rate => {
        await speech.configure({ ...OPTIONS, rate });
        expect(native.tts.speed).toBeCloseTo(rate);
      }),
      { examples: [[0.5], [1], [2]] },
    );
  });

  test.each([0.5, 1, 2])('accepts a pitch of %d', async pitch => {
    await createSpeech().configure({ ...OPTIONS, pitch });

    expect(native.tts.pitch).toBeCloseTo(pitch, 1);
  });

  test('rejects a voice that has been removed', async () => {
    native.tts.installedVoices = [];

    await expect(createSpeech().configure(OPTIONS)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('speak', () => {
  test('calls the engine synchronously', async () => {
    const speech = await createConfiguredSpeech();

    void speech.speak('Juice', jest.fn());

    expect(native.tts.spokenTexts).toEqual(['Juice']);
  });

  test('reports the end once', async () => {
    const speech = await createConfiguredSpeech();
    const onEnd = jest.fn();
    await speech.speak('Juice', onEnd);

    native.tts.emit('tts-finish', 0);
    native.tts.emit('tts-finish', 0);

    expect(onEnd.mock.calls).toEqual([['finished']]);
  });

  test('reports a cancellation by the system as a failure', async () => {
    const speech = await createConfiguredSpeech();
    const onEnd = jest.fn();
    await speech.speak('Juice', onEnd);

    native.tts.emit('tts-cancel', 0);

    expect(onEnd.mock.calls).toEqual([['failed']]);
  });

  test.each(['tts-finish', 'tts-cancel'] as const)(
    'ignores a late %s of an earlier utterance with the same text',
    async eventName => {
      const speech = await createConfiguredSpeech();
      const onEnd = jest.fn();
      await speech.speak('Juice', onEnd);
      await speech.stop();

      const acceptance = speech.speak('Juice', onEnd);
      native.tts.emit(eventName, 0);
      await acceptance;
      native.tts.emit(eventName, 0);

      expect(onEnd).not.toHaveBeenCalled();
    },
  );

  if (Platform.OS === 'android') {
    test('reports a synthesis error as a failure', async () => {
      const speech = await createConfiguredSpeech();
      const onEnd = jest.fn();
      await speech.speak('Juice', onEnd);

      native.tts.emit('tts-error', 0);

      expect(onEnd.mock.calls).toEqual([['failed']]);
    });

    test('reports an error that precedes the utterance id', async () => {
      const speech = await createConfiguredSpeech();
      const onEnd = jest.fn();

      const acceptance = speech.speak('Juice', onEnd);
      native.tts.emit('tts-error', 0);
      await acceptance;

      expect(onEnd.mock.calls).toEqual([['failed']]);
    });
  }
});

describe('stop', () => {
  test('silences the engine without reporting an end', async () => {
    const speech = await createConfiguredSpeech();
    const onEnd = jest.fn();
    await speech.speak('Juice', onEnd);

    await speech.stop();
    native.tts.emit('tts-cancel', 0);

    expect(native.tts.isSpeaking).toBe(false);
    expect(onEnd).not.toHaveBeenCalled();
  });
});
