import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { useExport } from '../../hooks/useExport';
import { useImport } from '../../hooks/useImport';
import { usePrint } from '../../hooks/usePrint';
import { useAppSelector } from '../../store/hooks';
import { selectBoards, selectButtons } from '../../store/selectors';

export function BackupSection() {
  const { t, i18n } = useTranslation();
  const boards = useAppSelector(selectBoards);
  const hasButtons = useAppSelector(state => selectButtons(state).length > 0);
  const lastExportAt = useAppSelector(state => state.settings.lastExportAt);
  const { exportSetup } = useExport();
  const { pickAndImportFile } = useImport();
  const printBoards = usePrint();
  const hasBoards = boards.length > 0;
  const emptyReason = t('transfer.export.empty');

  const lastExport =
    lastExportAt === null
      ? t('transfer.export.never')
      : t('transfer.export.last', {
          date: new Date(lastExportAt).toLocaleDateString(i18n.language, {
            day: 'numeric',
            month: 'long',
            year: 'numeric',
          }),
        });

  return (
    <SettingsSection title={t('transfer.title')}>
      <SettingsRow
        icon="export"
        tone="warning"
        label={t('transfer.export.label')}
        hint={lastExport}
        disabledReason={hasBoards || hasButtons ? undefined : emptyReason}
        onPress={() => exportSetup('bundle')}
      />
      <SettingsRow
        icon="import"
        tone="warning"
        label={t('transfer.import.label')}
        hint={t('transfer.import.hint')}
        onPress={pickAndImportFile}
      />
      <SettingsRow
        icon="apps"
        tone="warning"
        label={t('transfer.share.openBoard')}
        hint={t('transfer.share.openBoardHint')}
        disabledReason={hasBoards ? undefined : emptyReason}
        onPress={() => exportSetup('obz')}
      />
      <SettingsRow
        icon="printer-outline"
        tone="warning"
        label={t('print.all')}
        disabledReason={hasBoards ? undefined : emptyReason}
        onPress={() => printBoards(boards)}
      />
    </SettingsSection>
  );
}
