import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LabeledButton } from '../../components/LabeledButton';
import { ActionRow } from '../../components/ActionRow';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { RowContent } from '../../components/settings/RowContent';
import type { RecordingFile } from '../../domain/buttonDraft';
import { formatDecimal } from '../../localization/formatting';
import { colors, spacing } from '../../styles/tokens';
import type { Recorder } from './useRecorder';

interface RecordingCardProps {
  recording: RecordingFile | null;
  recorder: Recorder;
  onPlay(): void;
  onDelete(): void;
}

export function RecordingCard({
  recording,
  recorder,
  onPlay,
  onDelete,
}: RecordingCardProps) {
  const { t, i18n } = useTranslation();
  const { status, progress, startRecording, stopRecording } = recorder;
  const isLive = status === 'recording';
  const formatSeconds = (ms: number) => formatDecimal(ms / 1000, i18n.language);

  function getHint(): string {
    if (isLive) {
      const seconds = formatSeconds(progress.elapsedMs);
      return t('media.recording.elapsed', { seconds });
    }
    if (!recording) {
      return t('media.recording.limit');
    }
    return recording.durationMs === null
      ? t('media.recording.saved')
      : t('media.recording.savedDuration', {
          seconds: formatSeconds(recording.durationMs),
        });
  }

  const recordButton = isLive ? (
    <LabeledButton
      key="stop"
      variant="danger"
      icon="stop"
      label={t('media.recording.stop')}
      onPress={stopRecording}
    />
  ) : (
    <LabeledButton
      key="record"
      variant="tonal"
      label={t(`media.recording.${recording ? 'recordAgain' : 'record'}`)}
      isBusy={status === 'starting'}
      onPress={startRecording}
    />
  );
  const canReview = recording !== null && !isLive;

  return (
    <Card style={styles.card}>
      <RowContent
        icon="microphone"
        tone="danger"
        label={t(`media.recording.${isLive ? 'active' : 'title'}`)}
        hint={getHint()}
        detail={!canReview && recordButton}
        accessory={
          canReview && (
            <IconButton
              icon="trash-can-outline"
              variant="filled"
              color={colors.danger}
              label={t('media.recording.delete')}
              onPress={onDelete}
            />
          )
        }
      />
      {isLive && (
        <ProgressBar
          label={t('media.recording.level')}
          fraction={progress.level}
          color={colors.danger}
        />
      )}
      {canReview && (
        <ActionRow>
          <LabeledButton
            variant="tonal"
            icon="play"
            label={t('media.recording.play')}
            isDisabled={status === 'starting'}
            onPress={onPlay}
          />
          {recordButton}
        </ActionRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
