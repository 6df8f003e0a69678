import { useTranslation } from 'react-i18next';
import {
  type PrintChoice,
  PrintDialog,
} from '../components/transfer/PrintDialog';
import type { Board } from '../domain/board';
import { getDefaultPaper } from '../domain/paper';
import { useAppDispatch } from '../store/hooks';
import { buildPrintDocument } from '../store/printThunks';
import { useDialogs } from './useDialogs';
import { useServices } from './useServices';
import { useTask } from './useTask';
import { useToast } from './useToast';

/** Returns a function that asks for the paper size, then prints the boards or shares them as a PDF. */
export function usePrint() {
  const { t } = useTranslation();
  const { printer, system } = useServices();
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const runTask = useTask();
  const showToast = useToast();
  const reportFailure = () => showToast('error', t('print.failed'));

  return async function printBoards(boards: readonly Board[]): Promise<void> {
    const choice = await dialogs.open<PrintChoice>(close => (
      <PrintDialog
        pageCount={boards.length}
        initialPaper={getDefaultPaper(system.getCountryCode())}
        onClose={close}
      />
    ));
    if (!choice) {
      return;
    }
    const request = {
      name: boards.length === 1 ? boards[0].name : t('print.allName'),
      boards,
      paper: choice.paper,
      captionTexts: t('common.captions', { returnObjects: true }),
    };
    const outcome = await runTask(t('print.preparing'), task =>
      dispatch(buildPrintDocument(request, task)),
    );
    if (outcome.status === 'failed') {
      reportFailure();
    } else if (outcome.status === 'done') {
      if (outcome.value) {
        await printer[choice.action](outcome.value).catch(reportFailure);
      } else {
        showToast('error', t('print.tooLarge'));
      }
    }
  };
}
