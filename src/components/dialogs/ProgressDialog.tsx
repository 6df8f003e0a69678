import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../ActionButton';
import { ProgressBar } from '../ProgressBar';
import { Dialog } from './Dialog';

interface ProgressDialogProps {
  title: string;
  /** Registers the listener for progress, from 0 to 1. */
  subscribe(listener: (fraction: number) => void): void;
  onCancel(): void;
}

export function ProgressDialog({
  title,
  subscribe,
  onCancel,
}: ProgressDialogProps) {
  const { t } = useTranslation();
  const [fraction, setFraction] = useState(0);
  useEffect(() => subscribe(setFraction), [subscribe]);

  return (
    <Dialog
      icon="timer-sand"
      title={title}
      actions={
        <ActionButton
          variant="tonal"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      }
    >
      <ProgressBar label={title} fraction={fraction} />
    </Dialog>
  );
}
