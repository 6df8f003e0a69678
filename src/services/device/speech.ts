import { Platform } from 'react-native';
import Tts, { type TtsEvent } from 'react-native-tts';
import { clamp } from '../../domain/clamp';
import type { SoundEndListener } from '../soundOutput';
import type { Speech } from '../speech';
import { getErrorCode } from './errorCode';
import { listOfflineVoices } from './voices';

/** iOS rejects a pitch of exactly 0.5 or 2. */
const MIN_PITCH = 0.51;
const MAX_PITCH = 1.99;

type UtteranceId = TtsEvent['utteranceId'];

interface Utterance {
  /** Null until the engine has accepted the text. */
  id: UtteranceId | null;
  onEnd: SoundEndListener;
}

/** The library's scale is 0 to 1: 0.25 is half speed, 0.5 normal and 0.75 double. */
function convertRate(rate: number): number {
  return rate < 1 ? rate / 2 : (rate + 1) / 4;
}

export function createSpeech(): Speech {
  let currentUtterance: Utterance | null = null;
  /** Android can report an error before `speak` has resolved with the id. */
  let lastErrorId: UtteranceId | null = null;

  function endUtterance(id: UtteranceId, outcome: 'finished' | 'failed') {
    if (currentUtterance?.id === id) {
      const { onEnd } = currentUtterance;
      currentUtterance = null;
      onEnd(outcome);
    }
  }

  Tts.addEventListener('tts-finish', ({ utteranceId }) =>
    endUtterance(utteranceId, 'finished'),
  );
  Tts.addEventListener('tts-cancel', ({ utteranceId }) =>
    endUtterance(utteranceId, 'failed'),
  );
  // iOS has no such event and logs an error for a listener.
  if (Platform.OS === 'android') {
    Tts.addEventListener('tts-error', ({ utteranceId }) => {
      lastErrorId = utteranceId;
      endUtterance(utteranceId, 'failed');
    });
  }

  return {
    async listVoices() {
      try {
        await Tts.getInitStatus();
      } catch (error) {
        if (getErrorCode(error) === 'no_engine') {
          return [];
        }
        throw error;
      }
      return listOfflineVoices(await Tts.voices());
    },
    async configure({ voice, rate, pitch }) {
      await Tts.getInitStatus();
      await Promise.all([
        Tts.setIgnoreSilentSwitch('ignore'),
        Tts.setDefaultVoice(voice.id),
        Tts.setDefaultRate(convertRate(rate)),
        Tts.setDefaultPitch(clamp(pitch, MIN_PITCH, MAX_PITCH)),
      ]);
    },
    async speak(text, onEnd) {
      const utterance: Utterance = { id: null, onEnd };
      currentUtterance = utterance;
      // The library's types omit the promise.
      utterance.id = await Tts.speak(text);
      if (utterance.id === lastErrorId) {
        endUtterance(utterance.id, 'failed');
      }
    },
    async stop() {
      currentUtterance = null;
      await Tts.stop(false);
    },
  };
}
