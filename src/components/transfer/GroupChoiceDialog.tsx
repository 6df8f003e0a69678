import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoardGroup } from '../../domain/boardSelection';
import { spacing } from '../../styles/tokens';
import { LabeledButton } from '../LabeledButton';
import { Dialog } from '../dialogs/Dialog';
import { RadioOption } from '../RadioOption';

interface GroupChoiceDialogProps {
  groups: BoardGroup[];
  chosenIds: string[];
  onChange(chosenIds: string[]): void;
  onDone(): void;
}

/** Lets the carer tick which boards of a file to take. */
export function GroupChoiceDialog({
  groups,
  chosenIds,
  onChange,
  onDone,
}: GroupChoiceDialogProps) {
  const { t } = useTranslation();
  const isAllChosen = chosenIds.length === groups.length;

  function toggleGroup(groupId: string) {
    onChange(
      chosenIds.includes(groupId)
        ? chosenIds.filter(id => id !== groupId)
        : [...chosenIds, groupId],
    );
  }

  return (
    <Dialog
      icon="format-list-checks"
      title={t('transfer.import.chooseBoards')}
      hasList
      actions={
        <LabeledButton label={t('transfer.import.done')} onPress={onDone} />
      }
    >
      <FlashList
        data={groups}
        keyExtractor={group => group.id}
        ListHeaderComponent={
          <View style={styles.header}>
            <RadioOption
              role="checkbox"
              label={t('transfer.import.allBoards')}
              isSelected={isAllChosen}
              onSelect={() =>
                onChange(isAllChosen ? [] : groups.map(group => group.id))
              }
            />
          </View>
        }
        renderItem={({ item: { id, name, boardIds } }) => (
          <View style={styles.row}>
            <RadioOption
              role="checkbox"
              label={name}
              description={
                boardIds.length > 1
                  ? t('transfer.import.groupSize', { count: boardIds.length })
                  : undefined
              }
              isSelected={chosenIds.includes(id)}
              onSelect={() => toggleGroup(id)}
            />
          </View>
        )}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.lg },
  row: { paddingBottom: spacing.sm },
});
