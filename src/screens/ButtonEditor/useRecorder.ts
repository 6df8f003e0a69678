import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { RecordingFile } from '../../domain/buttonDraft';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { RecordingProgress } from '../../services/audioRecorder';
import { recordClip } from '../../services/recordClip';

const NO_PROGRESS: RecordingProgress = { elapsedMs: 0, level: 0 };

export type Recorder = ReturnType<typeof useRecorder>;

/** Records a clip, stopping when the screen is left or the app goes to the background. */
export function useRecorder(onRecorded: (recording: RecordingFile) => void) {
  const { t } = useTranslation();
  const services = useServices();
  const dialogs = useDialogs();
  const showToast = useToast();
  const [status, setStatus] = useState<'idle' | 'starting' | 'recording'>(
    'idle',
  );
  const [progress, setProgress] = useState(NO_PROGRESS);
  const stopController = useRef<AbortController | null>(null);

  const stopRecording = () => stopController.current?.abort();

  // Android reports the permission prompt as the background, so that is ignored until the microphone is live.
  useAppStateChange(appState => {
    if (appState === 'background' && status === 'recording') {
      stopRecording();
    }
  });

  useEffect(
    () => () => {
      stopController.current?.abort();
      stopController.current = null;
    },
    [],
  );

  async function startRecording() {
    stopController.current = new AbortController();
    setProgress(NO_PROGRESS);
    setStatus('starting');
    const result = await recordClip(services, {
      stopSignal: stopController.current.signal,
      onStart() {
        setStatus('recording');
        if (AppState.currentState === 'background') {
          stopRecording();
        }
      },
      onProgress: setProgress,
    });
    const hasLeftScreen = stopController.current === null;
    if (hasLeftScreen) {
      return;
    }
    setStatus('idle');
    if (result.status === 'recorded') {
      onRecorded(result.recording);
    } else if (result.status === 'permissionDenied') {
      await dialogs.offerSystemSettings({
        icon: 'microphone-off',
        title: t('media.denied.microphone'),
        message: t('media.denied.microphoneMessage'),
      });
    } else {
      showToast('error', t(`media.recording.${result.status}`));
    }
  }

  return { status, progress, startRecording, stopRecording };
}
