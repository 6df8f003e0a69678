import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { PasscodeDialog } from './PasscodeDialog';

interface NewPasscodeDialogProps {
  onSave(passcode: string): Promise<void>;
  onClose(isSaved: boolean): void;
}

export function NewPasscodeDialog({ onSave, onClose }: NewPasscodeDialogProps) {
  const { t } = useTranslation();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const isRepeating = firstEntry !== null;
  useAnnouncement(isRepeating ? t('lock.repeat') : error);

  function restartEntry(message: string) {
    setFirstEntry(null);
    setError(message);
  }

  async function submitPasscode(passcode: string) {
    if (!isRepeating) {
      setFirstEntry(passcode);
      setError(undefined);
    } else if (passcode !== firstEntry) {
      restartEntry(t('lock.mismatch'));
    } else {
      await onSave(passcode).then(
        () => onClose(true),
        () => restartEntry(t('lock.saveFailed')),
      );
    }
  }

  return (
    <PasscodeDialog
      title={isRepeating ? t('lock.repeat') : t('lock.choose')}
      hint={t('lock.chooseHint')}
      error={error}
      onSubmit={submitPasscode}
      onCancel={() => onClose(false)}
    />
  );
}
