import { type ComponentRef, useReducer, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';
import { LabeledButton } from '../../components/LabeledButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import {
  changeEntryText,
  type ChoiceEntry,
  EMPTY_ENTRY,
  findEntryProblem,
  hasText,
  planChoices,
} from '../../domain/symbols/quickChoice';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsWide } from '../../hooks/useIsWide';
import { useSave } from '../../hooks/useSave';
import { useSymbolCatalog } from '../../hooks/useSymbolCatalog';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import {
  createQuickChoiceBoard,
  selectButtonFinder,
} from '../../store/plannedBoardThunks';
import { spacing } from '../../styles/tokens';
import { ChoiceCard } from './ChoiceCard';

const ENTRY_PAIR = [EMPTY_ENTRY, EMPTY_ENTRY];

export function QuickChoiceScreen({
  navigation,
}: StackScreenProps<'QuickChoice'>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const save = useSave();
  const findButton = useAppSelector(selectButtonFinder);
  const { catalog, hasFailed, language } = useSymbolCatalog();
  const [entries, setEntries] = useState(ENTRY_PAIR);
  const [isSaving, setIsSaving] = useState(false);
  const [loadingCount, addToLoadingCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  const inputs = useRef<(ComponentRef<typeof TextInput> | null)[]>([]);
  const allowLeaving = useDiscardGuard(
    entries.some(entry => hasText(entry) || entry.picture?.kind === 'file'),
  );
  const problem = findEntryProblem(entries);
  const problemHint = problem && t(`symbols.quickChoice.${problem}`);
  const playBlocker = loadingCount > 0 ? t('media.addingPicture') : problemHint;

  function updateEntry(
    entryIndex: number,
    update: (entry: ChoiceEntry) => ChoiceEntry,
  ): void {
    setEntries(current =>
      current.map((entry, index) =>
        index === entryIndex ? update(entry) : entry,
      ),
    );
  }

  async function playBoard(): Promise<void> {
    setIsSaving(true);
    const boardId = await save(dispatch =>
      dispatch(createQuickChoiceBoard(entries, language)),
    );
    if (boardId === undefined) {
      setIsSaving(false);
      return;
    }
    Keyboard.dismiss();
    allowLeaving();
    navigation.replace('Player', { boardId });
  }

  function submitEntry(entryIndex: number): void {
    if (entryIndex < entries.length - 1) {
      inputs.current[entryIndex + 1]?.focus();
    } else if (playBlocker) {
      inputs.current[entries.findIndex(entry => !hasText(entry))]?.focus();
    } else if (!isSaving) {
      void playBoard();
    }
  }

  return (
    <Screen
      title={t('symbols.quickChoice.title')}
      onBack={navigation.goBack}
      actionHint={playBlocker}
      secondaryAction={
        entries.length === ENTRY_PAIR.length && (
          <LabeledButton
            variant="secondary"
            icon="plus"
            label={t('symbols.quickChoice.addTwo')}
            onPress={() => setEntries([...entries, ...ENTRY_PAIR])}
          />
        )
      }
      primaryAction={
        <LabeledButton
          icon="play"
          label={t('symbols.quickChoice.play')}
          isDisabled={playBlocker !== null}
          isBusy={isSaving}
          onPress={playBoard}
        />
      }
    >
      <ScrollContent>
        {hasFailed && (
          <Notice tone="warning" message={t('symbols.loadFailed')} />
        )}
        <View style={[styles.cards, isWide && styles.grid]}>
          {planChoices(entries, findButton, catalog).map((plan, entryIndex) => (
            <ChoiceCard
              key={entryIndex}
              position={entryIndex + 1}
              plan={plan}
              catalog={catalog}
              onChangePicture={picture =>
                updateEntry(entryIndex, entry => ({ ...entry, picture }))
              }
              onChangeText={text =>
                updateEntry(entryIndex, entry => changeEntryText(entry, text))
              }
              onSubmit={() => submitEntry(entryIndex)}
              onLoadingChange={addToLoadingCount}
              hasInitialFocus={entryIndex % ENTRY_PAIR.length === 0}
              isLast={entryIndex === entries.length - 1}
              inputRef={input => {
                inputs.current[entryIndex] = input;
              }}
              style={isWide && styles.cell}
            />
          ))}
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexBasis: '40%', flexGrow: 1 },
});
