import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Paper } from '../../domain/paper';
import { colors } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Dialog } from '../dialogs/Dialog';
import { DialogActions } from '../dialogs/DialogActions';
import { SegmentedControl } from '../SegmentedControl';
import { SettingsRow } from '../settings/SettingsRow';

export interface PrintChoice {
  action: 'print' | 'sharePdf';
  paper: Paper;
}

interface PrintDialogProps {
  pageCount: number;
  initialPaper: Paper;
  onClose(choice?: PrintChoice): void;
}

export function PrintDialog({
  pageCount,
  initialPaper,
  onClose,
}: PrintDialogProps) {
  const { t } = useTranslation();
  const [paper, setPaper] = useState(initialPaper);

  return (
    <Dialog
      icon="printer-outline"
      title={t('print.title')}
      actions={
        <DialogActions
          onCancel={() => onClose()}
          confirm={{
            label: t('print.title'),
            onPress: () => onClose({ action: 'print', paper }),
          }}
        />
      }
    >
      <AppText color={colors.secondaryText}>
        {t('print.pages', { count: pageCount })}
      </AppText>
      <SegmentedControl<Paper>
        label={t('print.paper')}
        value={paper}
        onChange={setPaper}
        options={[
          { value: 'a4', label: t('print.papers.a4') },
          { value: 'letter', label: t('print.papers.letter') },
        ]}
      />
      <SettingsRow
        icon="file-pdf-box"
        label={t('print.sharePdf')}
        onPress={() => onClose({ action: 'sharePdf', paper })}
      />
    </Dialog>
  );
}
