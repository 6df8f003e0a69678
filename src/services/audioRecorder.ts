export interface RecordingProgress {
  elapsedMs: number;
  /** From 0 (silence) to 1 (full scale). */
  level: number;
}

export interface AudioRecorder {
  /** Prompts if the user has not decided yet; resolves with whether recording is allowed. */
  requestPermission(): Promise<boolean>;
  /**
   * Records AAC to `outputPath` (".m4a"), creating its directory, with no
   * duration limit. Resolves once the microphone is live.
   */
  start(
    outputPath: string,
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void>;
  /** Resolves once the file is complete. */
  stop(): Promise<void>;
}
