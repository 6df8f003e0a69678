import { useTranslation } from 'react-i18next';
import { LabeledButton } from '../../components/LabeledButton';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import {
  type BoardLayout,
  type BoardMode,
  MAX_BOARD_NAME_LENGTH,
  resizeSlots,
} from '../../domain/board';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSave } from '../../hooks/useSave';
import type { StackScreenProps } from '../../navigation/routes';
import { saveBoard } from '../../store/boardThunks';
import { SlotGrid } from './SlotGrid';
import { useBoardDraft } from './useBoardDraft';
import { useSlotActions } from './useSlotActions';

export function BoardEditorScreen({
  navigation,
  route,
}: StackScreenProps<'BoardEditor'>) {
  const { t } = useTranslation();
  const { boardId } = route.params;
  const isNew = boardId === undefined;
  const { draft, contents, hasChanges, changeDraft } = useBoardDraft(
    route.params,
  );
  const openSlot = useSlotActions(draft, contents, changeDraft);
  const allowLeaving = useDiscardGuard(hasChanges);
  const dialogs = useDialogs();
  const save = useSave();

  async function changeLayout(layout: BoardLayout) {
    const isAllowed =
      contents.slice(layout).every(content => content === null) ||
      (await dialogs.confirm({
        icon: 'view-column-outline',
        tone: 'warning',
        title: t('boards.editor.shrink.title'),
        message: t('boards.editor.shrink.message'),
        confirmLabel: t('boards.editor.shrink.confirm'),
      }));
    if (isAllowed) {
      const slotButtonIds = resizeSlots(draft.slotButtonIds, layout);
      changeDraft({ layout, slotButtonIds });
    }
  }

  function saveAndLeave(leave: (savedBoardId: string) => void) {
    return save(dispatch => {
      const savedBoardId = dispatch(saveBoard(draft, boardId));
      allowLeaving();
      leave(savedBoardId);
    });
  }

  function getSaveBlocker(): string | null {
    if (contents.every(content => content === null)) {
      return t('boards.editor.needsButton');
    }
    return draft.name.trim() === '' ? t('boards.editor.needsName') : null;
  }

  const saveBlocker = getSaveBlocker();

  const fields = (
    <Card>
      <TextField
        label={t('boards.editor.name')}
        placeholder={isNew ? t('boards.editor.namePlaceholder') : undefined}
        value={draft.name}
        onChangeText={name => changeDraft({ name })}
        maxCodePoints={MAX_BOARD_NAME_LENGTH}
        selectTextOnFocus={isNew}
      />
      <SegmentedControl<BoardLayout>
        label={t('boards.editor.layout')}
        value={draft.layout}
        onChange={changeLayout}
        options={[
          {
            value: 2,
            icon: 'view-column-outline',
            label: t('common.buttonCount', { count: 2 }),
          },
          {
            value: 4,
            icon: 'view-grid-outline',
            label: t('common.buttonCount', { count: 4 }),
          },
        ]}
      />
      <SegmentedControl<BoardMode>
        label={t('boards.editor.mode')}
        value={draft.mode}
        onChange={mode => changeDraft({ mode })}
        options={[
          { value: 'free', label: t('boards.modes.free') },
          { value: 'firstThen', label: t('boards.modes.firstThen') },
        ]}
      />
    </Card>
  );

  return (
    <Screen
      title={isNew ? t('boards.newBoard') : t('boards.editor.editTitle')}
      onBack={navigation.goBack}
      actionHint={saveBlocker}
      secondaryAction={
        !isNew && (
          <LabeledButton
            variant="secondary"
            label={t('common.save')}
            isDisabled={saveBlocker !== null}
            onPress={() => saveAndLeave(() => navigation.goBack())}
          />
        )
      }
      primaryAction={
        <LabeledButton
          icon={isNew ? 'check' : 'play'}
          label={isNew ? t('common.save') : t('boards.editor.saveAndPlay')}
          isDisabled={saveBlocker !== null}
          onPress={() =>
            saveAndLeave(id => navigation.replace('Player', { boardId: id }))
          }
        />
      }
    >
      <ScrollContent>
        <Columns
          first={fields}
          second={
            <SlotGrid draft={draft} contents={contents} onPress={openSlot} />
          }
        />
      </ScrollContent>
    </Screen>
  );
}
