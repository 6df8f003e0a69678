import type {
  AudioRecorder,
  RecordingProgress,
} from '../../src/services/audioRecorder';
import type { FileSystem } from '../../src/services/fileSystem';

export class FakeAudioRecorder implements AudioRecorder {
  isPermissionGranted = true;
  /** The content of the next recording. */
  bytes: Uint8Array = Uint8Array.of(1, 2, 3);
  private outputPath: string | null = null;
  private onProgress: ((progress: RecordingProgress) => void) | null = null;

  constructor(private readonly fileSystem: FileSystem) {}

  get isRecording() {
    return this.outputPath !== null;
  }

  async requestPermission() {
    return this.isPermissionGranted;
  }

  async start(
    outputPath: string,
    onProgress: (progress: RecordingProgress) => void,
  ) {
    this.outputPath = outputPath;
    this.onProgress = onProgress;
  }

  async stop() {
    const { outputPath } = this;
    this.outputPath = null;
    this.onProgress = null;
    if (outputPath !== null) {
      await this.fileSystem.writeBytes(outputPath, this.bytes);
    }
  }

  reportProgress(elapsedMs: number, level = 0.5) {
    this.onProgress?.({ elapsedMs, level });
  }
}
