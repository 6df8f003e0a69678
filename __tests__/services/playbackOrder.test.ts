import fc from 'fast-check';
import { createPlayback } from '../../src/services/playback/playback';
import { FakeSpeech } from '../../test-utils/fakes/FakeSpeech';

const pressArbitrary = fc.record({
  kind: fc.constantFrom('text', 'recording', 'brokenRecording'),
  delayMs: fc.nat(400),
});

/** Native outputs whose calls each take effect after the next of `latenciesMs`. */
function createSlowOutputs(latenciesMs: number[]) {
  const audibleSounds = { speech: [] as string[], audio: [] as string[] };
  const listAudible = () => [...audibleSounds.speech, ...audibleSounds.audio];
  let callCount = 0;
  let maxAudibleCount = 0;

  const waitForNativeCall = () =>
    new Promise<void>(resolve =>
      setTimeout(resolve, latenciesMs[callCount++ % latenciesMs.length]),
    );

  function createOutput(output: keyof typeof audibleSounds) {
    return {
      async start(name: string) {
        await waitForNativeCall();
        if (name.startsWith('brokenRecording')) {
          throw new Error(`Cannot play "${name}"`);
        }
        audibleSounds[output].push(name);
        maxAudibleCount = Math.max(maxAudibleCount, listAudible().length);
      },
      async stop() {
        await waitForNativeCall();
        audibleSounds[output] = [];
      },
    };
  }

  const speech = createOutput('speech');
  const audio = createOutput('audio');
  return {
    speech: {
      ...speech,
      speak: speech.start,
      configure: waitForNativeCall,
      listVoices: () => waitForNativeCall().then(() => new FakeSpeech().voices),
    },
    audioPlayer: { ...audio, play: audio.start },
    listAudible,
    getMaxAudibleCount: () => maxAudibleCount,
  };
}

test('plays only the last press, in whatever order native calls resolve', async () => {
  jest.useFakeTimers();
  await fc.assert(
    fc.asyncProperty(
      fc.array(pressArbitrary, { minLength: 1, maxLength: 8 }),
      fc.array(fc.nat(1000), { minLength: 1 }),
      async (presses, latenciesMs) => {
        const outputs = createSlowOutputs(latenciesMs);
        const playback = createPlayback(outputs.speech, outputs.audioPlayer);
        let expectedSound = '';

        for (const [index, { kind, delayMs }] of presses.entries()) {
          const [text, path] = [`text ${index}`, `${kind} ${index}`];
          const recording = kind === 'text' ? null : { path, durationMs: null };
          expectedSound = kind === 'recording' ? path : text;
          playback.play({ text, recording });
          await jest.advanceTimersByTimeAsync(delayMs);
        }
        await jest.runAllTimersAsync();

        expect(outputs.listAudible()).toEqual([expectedSound]);
        expect(outputs.getMaxAudibleCount()).toBe(1);
      },
    ),
    { numRuns: 200 },
  );
});
