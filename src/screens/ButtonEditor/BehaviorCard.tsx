import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BoardChoiceRow } from '../../components/settings/BoardChoiceRow';
import { Card } from '../../components/Card';
import { TextField } from '../../components/TextField';
import { MAX_SPOKEN_TEXT_LENGTH } from '../../domain/button';
import type { ButtonDraft } from '../../domain/buttonDraft';
import { useAppSelector } from '../../store/hooks';
import { selectBoards } from '../../store/selectors';
import { spacing } from '../../styles/tokens';

interface BehaviorCardProps {
  draft: ButtonDraft;
  onChange(changes: Partial<ButtonDraft>): void;
}

/** What the button says and which board it then opens. */
export function BehaviorCard({ draft, onChange }: BehaviorCardProps) {
  const { t } = useTranslation();
  const boards = useAppSelector(selectBoards);
  return (
    <Card style={styles.card}>
      <TextField
        label={t('buttons.editor.says')}
        placeholder={t('buttons.editor.saysPlaceholder')}
        hint={t('buttons.editor.saysHint')}
        value={draft.spokenText}
        onChangeText={spokenText => onChange({ spokenText })}
        maxCodePoints={MAX_SPOKEN_TEXT_LENGTH}
        multiline
        submitBehavior="blurAndSubmit"
      />
      {boards.length > 0 && (
        <BoardChoiceRow
          icon="arrow-right-top"
          label={t('buttons.editor.nextBoard')}
          noneLabel={t('buttons.editor.noNextBoard')}
          boards={boards}
          boardId={draft.nextBoardId}
          onChange={nextBoardId => onChange({ nextBoardId })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
