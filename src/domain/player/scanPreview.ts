import { SPEECH_FACTOR_RANGE, type SpeechSettings } from '../settings';

const PITCH_SHIFT = 0.6;
const RATE_FACTOR = 1.25;

type Prosody = Pick<SpeechSettings, 'rate' | 'pitch'>;

/** Faster and higher than the real answer, or lower when the voice cannot go that high. */
export function getPreviewProsody({ rate, pitch }: Prosody): Prosody {
  const { max } = SPEECH_FACTOR_RANGE;
  return {
    rate: Math.min(rate * RATE_FACTOR, max),
    pitch: pitch + (pitch + PITCH_SHIFT <= max ? PITCH_SHIFT : -PITCH_SHIFT),
  };
}
