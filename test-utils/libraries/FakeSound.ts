import type { AudioSet, RecordBackType } from 'react-native-nitro-sound';
import { getFile, writeIntoDirectory } from './fs';

/** Fake of react-native-nitro-sound's `Sound`. */
export class FakeSound {
  playingPath: string | null = null;
  recordingPath: string | null = null;
  audioSettings: AudioSet | null = null;
  /** Native code holds one end listener, and `stopPlayer` does not call it. */
  endListener: (() => void) | null = null;
  private recordListener: ((event: RecordBackType) => void) | null = null;
  private isMeteringEnabled = false;

  emitProgress(elapsedMs: number, decibels: number) {
    this.recordListener?.({
      currentPosition: elapsedMs,
      currentMetering: this.isMeteringEnabled ? decibels : 0,
    });
  }

  addPlaybackEndListener(listener: () => void) {
    this.endListener = listener;
  }

  async startPlayer(path: string) {
    getFile(path);
    this.playingPath = path;
  }

  async stopPlayer() {
    this.playingPath = null;
  }

  addRecordBackListener(listener: (event: RecordBackType) => void) {
    this.recordListener = listener;
  }

  removeRecordBackListener() {
    this.recordListener = null;
  }

  async startRecorder(
    path: string,
    audioSettings: AudioSet,
    isMeteringEnabled = false,
  ) {
    writeIntoDirectory(path, new Uint8Array());
    this.recordingPath = path;
    this.audioSettings = audioSettings;
    this.isMeteringEnabled = isMeteringEnabled;
  }

  async stopRecorder() {
    this.recordingPath = null;
  }
}
