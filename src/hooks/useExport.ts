import { formatISO } from 'date-fns/formatISO';
import { useTranslation } from 'react-i18next';
import type { Board } from '../domain/board';
import { listLinkedBoards } from '../domain/linkedBoards';
import { formatNameList } from '../localization/formatting';
import { useAppDispatch, useAppStore } from '../store/hooks';
import { settingsChanged } from '../store/settingsSlice';
import { writeExportFile } from '../store/transfer/exportThunks';
import type { ExportRequest } from '../store/transfer/types';
import { useDialogs } from './useDialogs';
import { useSave } from './useSave';
import { useServices } from './useServices';
import { useTask } from './useTask';
import { useToast } from './useToast';

export function useExport() {
  const { t } = useTranslation();
  const { documents } = useServices();
  const save = useSave();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const runTask = useTask();
  const showToast = useToast();

  /** Resolves with whether the file was handed to another app. */
  async function shareFile(request: ExportRequest): Promise<boolean> {
    const reportFailure = () => {
      showToast('error', t('transfer.export.failed'));
      return false;
    };
    const outcome = await runTask(t('transfer.export.preparing'), task =>
      dispatch(writeExportFile(request, task)),
    );
    if (outcome.status !== 'done') {
      return outcome.status === 'failed' && reportFailure();
    }
    const { path, mimeType, missingMediaCount } = outcome.value;
    if (missingMediaCount > 0) {
      await dialogs.inform({
        icon: 'image-off-outline',
        tone: 'warning',
        title: t('transfer.export.missingTitle'),
        message: t('transfer.export.missing', { count: missingMediaCount }),
      });
    }
    return documents.shareFile(path, mimeType).catch(reportFailure);
  }

  async function exportSetup(format: ExportRequest['format']): Promise<void> {
    const now = new Date();
    const date = formatISO(now, { representation: 'date' });
    const name = t('transfer.export.fileName', { date });
    const isShared = await shareFile({ format, boardId: null, name });
    // Only the bundle is a whole backup, settings included.
    if (isShared && format === 'bundle') {
      const lastExportAt = now.toISOString();
      await save(() => dispatch(settingsChanged({ lastExportAt })));
    }
  }

  function shareBoard({ id: boardId, name }: Board): Promise<void> {
    const linkedBoards = listLinkedBoards(store.getState().setup, boardId);
    return dialogs.showMenu({
      title: t('transfer.share.title', { name }),
      message:
        linkedBoards.length === 0
          ? t('transfer.share.alone')
          : t('transfer.share.linked', {
              count: linkedBoards.length,
              names: formatNameList(t, linkedBoards),
            }),
      items: [
        {
          icon: 'share-variant-outline',
          label: t('transfer.share.sayso'),
          onSelect: () => shareFile({ format: 'bundle', boardId, name }),
        },
        {
          icon: 'apps',
          label: t('transfer.share.openBoard'),
          hint: t('transfer.share.openBoardHint'),
          onSelect: () => shareFile({ format: 'obz', boardId, name }),
        },
      ],
    });
  }

  return { exportSetup, shareBoard };
}
