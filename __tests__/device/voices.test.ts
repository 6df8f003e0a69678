import fc from 'fast-check';
import type { Voice as EngineVoice } from 'react-native-tts';
import { rankVoices } from '../../src/domain/voice';
import { listOfflineVoices } from '../../src/services/device/voices';
import { createEngineVoice } from '../../test-utils/libraries/FakeTts';

const ANDROID_VOICES = [
  createEngineVoice('en-GB-language', 'en-GB'),
  createEngineVoice('en-gb-x-rjs-local', 'en-GB'),
  createEngineVoice('en-gb-x-gba-local', 'en-GB'),
  createEngineVoice('fr-FR-SMTf00', 'fr-FR'),
];

function getDefaultVoiceId(voices: EngineVoice[], languageTag: string) {
  const preference = { voiceId: null, languageTags: [languageTag] };
  return rankVoices(listOfflineVoices(voices), preference).at(0)?.id;
}

test.each(['networkConnectionRequired', 'notInstalled'])(
  'omits a voice marked %s',
  flag => {
    const voice = createEngineVoice('remote', 'en-GB', { [flag]: true });

    expect(listOfflineVoices([voice])).toEqual([]);
  },
);

test.each([
  'com.apple.eloquence.en-US.Eddy',
  'com.apple.speech.synthesis.voice.Bubbles',
  'en-US-language',
])('does not make %s the default', id => {
  const voices = [
    createEngineVoice(id, 'en-US'),
    createEngineVoice('samantha', 'en-US'),
  ];

  expect(getDefaultVoiceId(voices, 'en-US')).toBe('samantha');
});

test('prefers a premium voice, then an enhanced one', () => {
  const voices = listOfflineVoices([
    createEngineVoice('com.apple.voice.compact.en-US.Samantha', 'en-US'),
    createEngineVoice('com.apple.voice.enhanced.en-US.Tom', 'en-US', {
      quality: 500,
    }),
    createEngineVoice('com.apple.voice.premium.en-US.Zoe', 'en-US'),
  ]);

  expect(voices.map(({ id }) => id.split('.').pop())).toEqual([
    'Zoe',
    'Tom',
    'Samantha',
  ]);
});

test('prefers the main region for a language without a region', () => {
  const voices = [
    createEngineVoice('amelie', 'fr-CA'),
    createEngineVoice('thomas', 'fr-FR'),
  ];

  expect(getDefaultVoiceId(voices, 'fr')).toBe('thomas');
});

test('keeps the name of an iOS voice', () => {
  const voice = createEngineVoice(
    'com.apple.ttsbundle.Daniel-compact',
    'en-GB',
    { name: 'Daniel' },
  );

  expect(listOfflineVoices([voice])[0].name).toBe('Daniel');
});

test('numbers Android voices within their language', () => {
  const names = listOfflineVoices(ANDROID_VOICES).map(voice => voice.name);

  expect(names).toEqual(['Samsung 1', 'Google 1', 'Google 2', 'Google 3']);
});

test('returns the same list in whatever order the engine reports', () => {
  const permutations = fc.shuffledSubarray(ANDROID_VOICES, {
    minLength: ANDROID_VOICES.length,
  });

  fc.assert(
    fc.property(permutations, voices => {
      expect(listOfflineVoices(voices)).toEqual(
        listOfflineVoices(ANDROID_VOICES),
      );
    }),
  );
});
