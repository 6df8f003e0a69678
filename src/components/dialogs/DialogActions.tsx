import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../ActionButton';
import { ActionRow } from '../ActionRow';

interface DialogActionsProps {
  onCancel(): void;
  /** The button after Cancel. */
  confirm?: ComponentProps<typeof ActionButton>;
}

export function DialogActions({ onCancel, confirm }: DialogActionsProps) {
  const { t } = useTranslation();
  return (
    <ActionRow>
      <ActionButton
        variant="tonal"
        label={t('common.cancel')}
        onPress={onCancel}
      />
      {confirm && <ActionButton {...confirm} />}
    </ActionRow>
  );
}
