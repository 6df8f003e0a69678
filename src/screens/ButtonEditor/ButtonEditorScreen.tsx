import { useTranslation } from 'react-i18next';
import { LabeledButton } from '../../components/LabeledButton';
import { Columns } from '../../components/Columns';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SymbolSuggestions } from '../../components/symbols/SymbolSuggestions';
import { TextField } from '../../components/TextField';
import { MAX_TEXT_LENGTH } from '../../domain/button';
import { hasVisibleContent, isSilent } from '../../domain/buttonDraft';
import { getButtonSound } from '../../domain/sound';
import { useImageChoice } from '../../hooks/useImageChoice';
import { usePreviewPlayback } from '../../hooks/usePreviewPlayback';
import { formatNameList } from '../../localization/formatting';
import type { StackScreenProps } from '../../navigation/routes';
import { colors } from '../../styles/tokens';
import { BehaviorCard } from './BehaviorCard';
import { ButtonPreview } from './ButtonPreview';
import { ColorCard } from './ColorCard';
import { PictureCard } from './PictureCard';
import { RecordingCard } from './RecordingCard';
import { useButtonActions } from './useButtonActions';
import { useButtonDraft } from './useButtonDraft';
import { useRecorder } from './useRecorder';

const MAX_NOTICE_NAME_COUNT = 12;

export function ButtonEditorScreen({
  navigation,
  route,
}: StackScreenProps<'ButtonEditor'>) {
  const { t } = useTranslation();
  const isNew = route.params.buttonId === undefined;
  const { draft, changeDraft, hasChanges, hasStaleRecording } = useButtonDraft(
    route.params,
  );
  const recorder = useRecorder(recording => changeDraft({ recording }));
  const isRecording = recorder.status !== 'idle';
  const { boardsUsingButton, isSaving, saveDraft, deleteButton } =
    useButtonActions(route.params, draft, hasChanges || isRecording);
  const imageChoice = useImageChoice(draft.text, image =>
    changeDraft({ image }),
  );
  const playSound = usePreviewPlayback();

  function getSaveBlocker(): string | null {
    if (isRecording) {
      return t('buttons.editor.needsStop');
    }
    if (imageChoice.busySource !== null) {
      return t('media.addingPicture');
    }
    return hasVisibleContent(draft) ? null : t('buttons.editor.needsContent');
  }

  const saveBlocker = getSaveBlocker();

  const appearance = (
    <>
      <ButtonPreview
        draft={draft}
        onRemoveImage={() => changeDraft({ image: null })}
      />
      <TextField
        label={t('buttons.editor.text')}
        isLabelHidden
        placeholder={t('buttons.editor.textPlaceholder')}
        value={draft.text}
        onChangeText={text => changeDraft({ text })}
        maxCodePoints={MAX_TEXT_LENGTH}
        autoFocus={isNew}
      />
      {draft.image === null && (
        <SymbolSuggestions
          text={draft.text}
          onSelect={image => changeDraft({ image })}
        />
      )}
      {hasStaleRecording && (
        <Notice tone="warning" message={t('buttons.editor.staleRecording')} />
      )}
      <PictureCard {...imageChoice} />
    </>
  );

  const details = (
    <>
      <ColorCard
        color={draft.bgColor}
        onChange={bgColor => changeDraft({ bgColor })}
      />
      <RecordingCard
        recording={draft.recording}
        recorder={recorder}
        onPlay={() => playSound({ recording: draft.recording, text: '' })}
        onDelete={() => changeDraft({ recording: null })}
      />
      <BehaviorCard draft={draft} onChange={changeDraft} />
      {boardsUsingButton.length > 0 && (
        <Notice
          message={t('buttons.editor.usedOn', {
            count: boardsUsingButton.length,
            names: formatNameList(t, boardsUsingButton, MAX_NOTICE_NAME_COUNT),
          })}
        />
      )}
    </>
  );

  return (
    <Screen
      title={isNew ? t('buttons.newButton') : t('buttons.editor.editTitle')}
      onBack={navigation.goBack}
      actionHint={saveBlocker}
      tools={
        !isNew && (
          <IconButton
            icon="trash-can-outline"
            color={colors.danger}
            label={t('buttons.deletion.label')}
            onPress={deleteButton}
          />
        )
      }
      secondaryAction={
        <LabeledButton
          variant="secondary"
          icon="volume-high"
          label={t('buttons.editor.speakTest')}
          isDisabled={isRecording || isSilent(draft)}
          onPress={() => playSound(getButtonSound(draft))}
        />
      }
      primaryAction={
        <LabeledButton
          icon="check"
          label={t('common.save')}
          isDisabled={saveBlocker !== null}
          isBusy={isSaving}
          onPress={saveDraft}
        />
      }
    >
      <ScrollContent>
        <Columns first={appearance} second={details} />
      </ScrollContent>
    </Screen>
  );
}
