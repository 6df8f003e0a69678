import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { extractGroups } from '../../domain/boardSelection';
import { countSetup, type Setup } from '../../domain/setup';
import type { ImportedSetup } from '../../formats/importedSetup';
import { formatSetupCounts } from '../../localization/formatting';
import { spacing } from '../../styles/tokens';
import { Dialog } from '../dialogs/Dialog';
import { DialogActions } from '../dialogs/DialogActions';
import { Notice } from '../Notice';
import { RadioOption } from '../RadioOption';
import { SettingsRow } from '../settings/SettingsRow';
import { GroupChoiceDialog } from './GroupChoiceDialog';
import { ImportSummary } from './ImportSummary';
import { OmissionsNotice } from './OmissionsNotice';

type ImportMode = 'merge' | 'replace';

interface ImportDialogProps {
  prepared: ImportedSetup;
  currentSetup: Setup;
  onClose(choice?: { mode: ImportMode; groupIds: string[] }): void;
}

/** Counts the chosen buttons whose link leads to a board that is not chosen. */
function countCutLinks(prepared: ImportedSetup, groupIds: string[]): number {
  const linkingIds = new Set(
    prepared.setup.buttons
      .filter(button => button.nextBoardId !== null)
      .map(button => button.id),
  );
  return extractGroups(prepared, groupIds).buttons.filter(
    button => button.nextBoardId === null && linkingIds.has(button.id),
  ).length;
}

export function ImportDialog({
  prepared,
  currentSetup,
  onClose,
}: ImportDialogProps) {
  const { t } = useTranslation();
  const { groups, omissions } = prepared;
  const [mode, setMode] = useState<ImportMode>('merge');
  const [groupIds, setGroupIds] = useState(() => groups.map(({ id }) => id));
  const [isChoosingGroups, setIsChoosingGroups] = useState(false);
  const isNothingChosen = groups.length > 0 && groupIds.length === 0;

  if (isChoosingGroups) {
    return (
      <GroupChoiceDialog
        groups={groups}
        chosenIds={groupIds}
        onChange={setGroupIds}
        onDone={() => setIsChoosingGroups(false)}
      />
    );
  }

  const currentCounts = countSetup(currentSetup);
  const replaceHints = [
    currentCounts.boardCount + currentCounts.buttonCount === 0
      ? t('transfer.import.replaceEmptyHint')
      : t('transfer.import.replaceHint', formatSetupCounts(t, currentCounts)),
    prepared.settings ? t('transfer.import.replaceSettings') : '',
  ];

  return (
    <Dialog
      icon="import"
      tone="warning"
      title={t('transfer.import.label')}
      actions={
        <DialogActions
          onCancel={() => onClose()}
          confirm={{
            variant: mode === 'merge' ? 'primary' : 'danger',
            label: t('transfer.import.confirm'),
            isDisabled: isNothingChosen,
            onPress: () => onClose({ mode, groupIds }),
          }}
        />
      }
    >
      <ImportSummary prepared={prepared} />
      {groups.length > 1 && (
        <SettingsRow
          icon="format-list-checks"
          label={t('transfer.import.chooseBoards')}
          value={t('transfer.import.chosenCount', {
            chosen: groupIds.length,
            total: groups.length,
          })}
          onPress={() => setIsChoosingGroups(true)}
        />
      )}
      {isNothingChosen && (
        <Notice tone="danger" message={t('transfer.import.nothingChosen')} />
      )}
      <OmissionsNotice
        omissions={{
          ...omissions,
          brokenLinks:
            omissions.brokenLinks + countCutLinks(prepared, groupIds),
        }}
      />
      <View role="radiogroup" style={styles.modes}>
        <RadioOption
          label={t('transfer.import.merge')}
          description={t('transfer.import.mergeHint')}
          isSelected={mode === 'merge'}
          onSelect={() => setMode('merge')}
        />
        <RadioOption
          label={t('transfer.import.replace')}
          description={replaceHints.join(' ').trim()}
          isSelected={mode === 'replace'}
          onSelect={() => setMode('replace')}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  modes: { gap: spacing.sm },
});
