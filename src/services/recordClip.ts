import { MAX_RECORDING_MS } from '../domain/button';
import type { RecordingFile } from '../domain/buttonDraft';
import type { RecordingProgress } from './audioRecorder';
import type { Services } from './services';

/** A shorter clip holds no word, and would silence its button. */
const MIN_RECORDING_MS = 300;
/** Stops the recorder even if its progress events have ceased. */
const STOP_TIMEOUT_MS = MAX_RECORDING_MS + 500;

interface ClipOptions {
  /** Ends the recording and keeps it. */
  stopSignal: AbortSignal;
  onStart(): void;
  onProgress(progress: RecordingProgress): void;
}

export type ClipResult =
  | { status: 'recorded'; recording: RecordingFile }
  | { status: 'permissionDenied' | 'tooShort' | 'failed' };

/** Records to `path` until stopped or at the limit, and resolves with the duration. */
async function recordUntilStopped(
  { audioRecorder }: Services,
  path: string,
  { stopSignal, onStart, onProgress }: ClipOptions,
): Promise<number> {
  let elapsedMs = 0;
  let requestStop = () => {};
  const stopRequest = new Promise<void>(resolve => {
    requestStop = resolve;
  });
  stopSignal.addEventListener('abort', () => requestStop());

  await audioRecorder.start(path, progress => {
    elapsedMs = Math.min(Math.round(progress.elapsedMs), MAX_RECORDING_MS);
    onProgress({ ...progress, elapsedMs });
    if (elapsedMs === MAX_RECORDING_MS) {
      requestStop();
    }
  });
  onStart();
  const timer = setTimeout(requestStop, STOP_TIMEOUT_MS);
  if (!stopSignal.aborted) {
    await stopRequest;
  }
  clearTimeout(timer);
  await audioRecorder.stop();
  return elapsedMs;
}

/** Records a draft file in the cache. Never rejects. */
export async function recordClip(
  services: Services,
  options: ClipOptions,
): Promise<ClipResult> {
  const { audioRecorder, fileSystem, mediaLibrary, playback } = services;
  try {
    playback.stop();
    if (!(await audioRecorder.requestPermission())) {
      return { status: 'permissionDenied' };
    }
    const path = mediaLibrary.createCachePath('recording.m4a');
    const durationMs = await recordUntilStopped(services, path, options);
    if (durationMs < MIN_RECORDING_MS) {
      return { status: 'tooShort' };
    }
    return (await fileSystem.getSize(path)) > 0
      ? { status: 'recorded', recording: { path, durationMs } }
      : { status: 'failed' };
  } catch {
    return { status: 'failed' };
  }
}
