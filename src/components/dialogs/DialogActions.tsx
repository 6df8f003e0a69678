import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { LabeledButton } from '../LabeledButton';
import { ActionRow } from '../ActionRow';

interface DialogActionsProps {
  onCancel(): void;
  /** The button after Cancel. */
  confirm?: ComponentProps<typeof LabeledButton>;
}

export function DialogActions({ onCancel, confirm }: DialogActionsProps) {
  const { t } = useTranslation();
  return (
    <ActionRow>
      <LabeledButton
        variant="tonal"
        label={t('common.cancel')}
        onPress={onCancel}
      />
      {confirm && <LabeledButton {...confirm} />}
    </ActionRow>
  );
}
