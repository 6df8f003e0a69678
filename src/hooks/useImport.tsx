import { useTranslation } from 'react-i18next';
import { ImportDialog } from '../components/transfer/ImportDialog';
import { ImportError } from '../formats/importError';
import { formatSetupCounts } from '../localization/formatting';
import { useAppDispatch, useAppStore } from '../store/hooks';
import {
  commitImport,
  discardImport,
  prepareImport,
  undoImport,
} from '../store/transfer/importThunks';
import type { ImportChoice, PreparedImport } from '../store/transfer/types';
import { useDialogs } from './useDialogs';
import { useSave } from './useSave';
import { useServices } from './useServices';
import { useTask } from './useTask';
import { useToast } from './useToast';

/** The dialog sequence of an import: check, preview, commit and undo. */
export function useImport() {
  const { t } = useTranslation();
  const { documents } = useServices();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const runTask = useTask();
  const save = useSave();
  const showToast = useToast();

  function explainFailure(error: unknown): Promise<void> {
    const texts =
      error instanceof ImportError
        ? {
            title: t('transfer.import.invalidTitle'),
            message: `${t(`transfer.import.reasons.${error.reason}`, {
              itemName: error.itemName,
              limit: error.limit,
            })} ${t('transfer.import.unchanged')}`,
          }
        : {
            title: t('transfer.import.failedTitle'),
            message: t('transfer.import.failed'),
          };
    return dialogs.inform({
      icon: 'file-alert-outline',
      tone: 'danger',
      ...texts,
    });
  }

  async function applyImport(prepared: PreparedImport, choice: ImportChoice) {
    const result = await save(() => dispatch(commitImport(prepared, choice)));
    if (!result) {
      return;
    }
    const messageKey = choice.mode === 'merge' ? 'merged' : 'replaced';
    const shouldUndo = await dialogs.confirm({
      icon: 'check',
      tone: 'success',
      title: t('transfer.import.successTitle'),
      message: t(`transfer.import.${messageKey}`, formatSetupCounts(t, result)),
      confirmLabel: t('transfer.import.undo'),
      cancelLabel: t('transfer.import.done'),
      isCancelPreferred: true,
    });
    if (shouldUndo) {
      await save(() => {
        dispatch(undoImport(result));
        showToast('success', t('transfer.import.undone'));
      });
    }
  }

  async function importFile(uri: string): Promise<void> {
    const outcome = await runTask(t('transfer.import.reading'), task =>
      dispatch(prepareImport(uri, task)),
    );
    if (outcome.status === 'failed') {
      await explainFailure(outcome.error);
    }
    if (outcome.status !== 'done') {
      return;
    }
    const prepared = outcome.value;
    const choice = await dialogs.open<ImportChoice>(close => (
      <ImportDialog
        prepared={prepared}
        currentSetup={store.getState().setup}
        onClose={close}
      />
    ));
    if (choice) {
      await applyImport(prepared, choice);
    }
    await dispatch(discardImport(prepared));
  }

  async function pickAndImportFile(): Promise<void> {
    const uri = await documents.pickFile().catch(explainFailure);
    if (uri) {
      await importFile(uri);
    }
  }

  return { importFile, pickAndImportFile };
}
