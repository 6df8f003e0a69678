import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IDLE_TIMEOUT_MS } from '../../domain/lockout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePasscodeCheck } from '../../hooks/usePasscodeCheck';
import { LabeledButton } from '../LabeledButton';
import { PasscodeDialog } from './PasscodeDialog';

export type UnlockOutcome = 'verified' | 'forgotten';

interface UnlockDialogProps {
  onClose(outcome?: UnlockOutcome): void;
}

export function UnlockDialog({ onClose }: UnlockDialogProps) {
  const { t } = useTranslation();
  const { waitSeconds, failedTries, remainingTries, checkPasscode } =
    usePasscodeCheck();
  const [hasCheckFailed, setHasCheckFailed] = useState(false);
  const [inputCount, setInputCount] = useState(0);
  const isLockedOut = waitSeconds > 0;

  useEffect(() => {
    if (isLockedOut) {
      return undefined;
    }
    const timer = setTimeout(() => onClose(), IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLockedOut, inputCount, onClose]);

  async function submitPasscode(passcode: string) {
    setHasCheckFailed(false);
    try {
      if (await checkPasscode(passcode)) {
        onClose('verified');
      }
    } catch {
      setHasCheckFailed(true);
    }
  }

  function getError(): string | undefined {
    if (isLockedOut) {
      return t('lock.lockedOut');
    }
    if (hasCheckFailed) {
      return t('lock.checkFailed');
    }
    return failedTries > 0
      ? t('lock.wrong', { count: remainingTries })
      : undefined;
  }

  const error = getError();
  useAnnouncement(error);

  return (
    <PasscodeDialog
      title={t('lock.enter')}
      error={
        isLockedOut
          ? `${error} ${t('lock.wait', { count: waitSeconds })}`
          : error
      }
      isDisabled={isLockedOut}
      onInput={() => setInputCount(count => count + 1)}
      onSubmit={submitPasscode}
      onCancel={() => onClose()}
      extraAction={
        <LabeledButton
          variant="plain"
          label={t('lock.forgot')}
          onPress={() => onClose('forgotten')}
        />
      }
    />
  );
}
