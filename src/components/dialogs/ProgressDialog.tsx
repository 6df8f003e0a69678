import { useEffect, useState } from 'react';
import { ProgressBar } from '../ProgressBar';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';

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
  const [fraction, setFraction] = useState(0);
  useEffect(() => subscribe(setFraction), [subscribe]);

  return (
    <Dialog
      icon="timer-sand"
      title={title}
      actions={<DialogActions onCancel={onCancel} />}
    >
      <ProgressBar label={title} fraction={fraction} />
    </Dialog>
  );
}
