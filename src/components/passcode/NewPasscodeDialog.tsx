import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { PasscodeDialog } from './PasscodeDialog';

interface NewPasscodeDialogProps {
  /** Called with the passcode once it has been typed twice, or without one on cancel. */
  onClose(passcode?: string): void;
}

export function NewPasscodeDialog({ onClose }: NewPasscodeDialogProps) {
  const { t } = useTranslation();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const isRepeating = firstEntry !== null;
  useAnnouncement(isRepeating ? t('lock.repeat') : error);

  function submitPasscode(passcode: string) {
    if (passcode === firstEntry) {
      onClose(passcode);
    } else {
      setFirstEntry(isRepeating ? null : passcode);
      setError(isRepeating ? t('lock.mismatch') : undefined);
    }
  }

  return (
    <PasscodeDialog
      title={isRepeating ? t('lock.repeat') : t('lock.choose')}
      hint={t('lock.chooseHint')}
      error={error}
      onSubmit={submitPasscode}
      onCancel={() => onClose()}
    />
  );
}
