import { Platform } from 'react-native';
import { type AudioSet, Sound } from 'react-native-nitro-sound';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { clamp } from '../../domain/clamp';
import type { AudioRecorder } from '../audioRecorder';
import { createParentDirectory } from './fileSystem';

/** Mono speech: about 80 kB for 10 s. */
const AUDIO_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};

/** The level of a quiet room, where the meter shows 0. Full scale is 0 dB. */
const SILENCE_DECIBELS = -60;

function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return clamp(1 - decibels / SILENCE_DECIBELS, 0, 1);
}

export const audioRecorder: AudioRecorder = {
  async requestPermission() {
    const status = await request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.MICROPHONE
        : PERMISSIONS.ANDROID.RECORD_AUDIO,
    );
    return status === RESULTS.GRANTED;
  },
  async start(outputPath, onProgress) {
    await createParentDirectory(outputPath);
    await Sound.startRecorder(outputPath, AUDIO_SETTINGS, true);
    Sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
      onProgress({
        elapsedMs: currentPosition,
        level: convertDecibelsToLevel(currentMetering),
      }),
    );
  },
  async stop() {
    Sound.removeRecordBackListener();
    await Sound.stopRecorder();
  },
};
