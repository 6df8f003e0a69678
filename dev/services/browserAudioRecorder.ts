import type { AudioRecorder } from '../../src/services/audioRecorder';
import type { BrowserFileSystem } from './browserFileSystem';

const PROGRESS_INTERVAL_MS = 100;

function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ audio: true });
}

function closeMicrophone(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

function getPeakLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return Math.max(...samples.map(Math.abs));
}

export function createBrowserAudioRecorder(
  fileSystem: BrowserFileSystem,
): AudioRecorder {
  let finishRecording = async () => {};

  return {
    requestPermission: () =>
      openMicrophone()
        .then(closeMicrophone)
        .then(
          () => true,
          () => false,
        ),
    async start(outputPath, onProgress) {
      const stream = await openMicrophone();
      const audioContext = new AudioContext();
      const analyser = audioContext.createAnalyser();
      audioContext.createMediaStreamSource(stream).connect(analyser);
      const recorder = new MediaRecorder(stream);
      const recordedBlob = new Promise<Blob>(resolve => {
        recorder.ondataavailable = event => resolve(event.data);
      });
      recorder.start();
      const startMs = performance.now();
      const timer = setInterval(() => {
        const elapsedMs = performance.now() - startMs;
        onProgress({ elapsedMs, level: getPeakLevel(analyser) });
      }, PROGRESS_INTERVAL_MS);

      finishRecording = async () => {
        clearInterval(timer);
        recorder.stop();
        closeMicrophone(stream);
        await audioContext.close();
        await fileSystem.writeBlob(outputPath, await recordedBlob);
      };
    },
    stop: () => finishRecording(),
  };
}
