import { getSpeechText, MAX_RECORDING_MS } from './button';
import type { ButtonDraft, RecordingFile } from './buttonDraft';

/** What a press plays: the recording if there is one that works, otherwise the text. */
export interface Sound {
  recording: RecordingFile | null;
  text: string;
}

const START_ALLOWANCE_MS = 3000;
const MAX_MS_PER_CHARACTER = 120;

export function getButtonSound(
  button: Pick<ButtonDraft, 'text' | 'spokenText' | 'recording'>,
): Sound {
  return { recording: button.recording, text: getSpeechText(button) };
}

/** Returns the time after which `sound` counts as ended even if the platform never reports it. */
export function estimateMaxDurationMs(sound: Sound, rate: number): number {
  const durationMs = sound.recording
    ? (sound.recording.durationMs ?? MAX_RECORDING_MS)
    : (sound.text.length * MAX_MS_PER_CHARACTER) / rate;
  return START_ALLOWANCE_MS + durationMs;
}
