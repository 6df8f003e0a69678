import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { colors, type Tone } from '../../styles/tokens';
import { LabeledButton } from '../LabeledButton';
import { ActionRow } from '../ActionRow';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { Dialog } from './Dialog';

export interface ConfirmOptions {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel"; null leaves only the confirming action. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  /** Gives the emphasis to the cancelling action. */
  isCancelPreferred?: boolean;
  /** Cancels the dialog after this time. */
  timeoutMs?: number;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onClose(isConfirmed: boolean): void;
}

export function ConfirmDialog({
  icon,
  tone,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isCancelPreferred = false,
  timeoutMs,
  onClose,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const emphasis = isDestructive ? 'danger' : 'primary';

  useEffect(() => {
    if (timeoutMs === undefined) {
      return undefined;
    }
    const timer = setTimeout(() => onClose(false), timeoutMs);
    return () => clearTimeout(timer);
  }, [timeoutMs, onClose]);

  return (
    <Dialog
      icon={icon}
      tone={isDestructive ? 'danger' : tone}
      title={title}
      actions={
        <ActionRow>
          {cancelLabel !== null && (
            <LabeledButton
              variant={isCancelPreferred ? 'primary' : 'tonal'}
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => onClose(false)}
            />
          )}
          <LabeledButton
            variant={isCancelPreferred ? 'tonal' : emphasis}
            label={confirmLabel}
            onPress={() => onClose(true)}
          />
        </ActionRow>
      }
    >
      <AppText color={colors.secondaryText}>{message}</AppText>
    </Dialog>
  );
}
