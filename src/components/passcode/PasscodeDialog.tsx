import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PASSCODE_LENGTH } from '../../domain/lockout';
import { useIsShort } from '../../hooks/useIsShort';
import { colors, radii, sizes, spacing } from '../../styles/tokens';
import { LabeledButton } from '../LabeledButton';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';
import { Keypad } from './Keypad';
import { PasscodeDots } from './PasscodeDots';

interface PasscodeDialogProps {
  title: string;
  hint?: string;
  error?: string;
  isDisabled?: boolean;
  extraAction?: ReactNode;
  onInput?(): void;
  /** Called with the fourth digit. The entry is cleared when it resolves. */
  onSubmit(passcode: string): void | Promise<void>;
  onCancel(): void;
}

export function PasscodeDialog({
  title,
  hint,
  error,
  isDisabled = false,
  extraAction,
  onInput,
  onSubmit,
  onCancel,
}: PasscodeDialogProps) {
  const { t } = useTranslation();
  const isShort = useIsShort();
  const [digits, setDigits] = useState('');

  async function changeDigits(nextDigits: string) {
    if (digits.length === PASSCODE_LENGTH) {
      return;
    }
    onInput?.();
    setDigits(nextDigits);
    if (nextDigits.length === PASSCODE_LENGTH) {
      await onSubmit(nextDigits);
      setDigits('');
    }
  }

  const actions = (
    <View style={styles.actions}>
      {extraAction}
      <LabeledButton
        variant="plain"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </View>
  );

  return (
    <ScrollView
      style={[styles.dialog, isShort && styles.wideDialog]}
      contentContainerStyle={[styles.content, isShort && styles.wideContent]}
    >
      <View style={[styles.prompt, isShort && styles.column]}>
        <IconBadge icon="lock" />
        <AppText
          variant="screenTitle"
          role="heading"
          maxFontSizeMultiplier={1.4}
          isCentered
        >
          {title}
        </AppText>
        <PasscodeDots filledCount={digits.length} />
        <AppText
          variant="hint"
          color={error ? colors.danger : colors.secondaryText}
          isCentered
          style={styles.message}
        >
          {error ?? hint}
        </AppText>
        {isShort && actions}
      </View>
      <View style={isShort && styles.column}>
        <Keypad
          isDisabled={isDisabled}
          onDigit={digit => changeDigits(digits + digit)}
          onErase={() => changeDigits(digits.slice(0, -1))}
        />
        {!isShort && actions}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '100%',
    maxWidth: 380,
    flexGrow: 0,
    borderRadius: radii.dialog,
    backgroundColor: colors.card,
  },
  wideDialog: { maxWidth: sizes.maxDialogWidth },
  content: { gap: spacing.xs, padding: spacing.lg },
  wideContent: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  column: { flex: 1 },
  prompt: { alignItems: 'center', gap: spacing.sm },
  // Two lines are reserved, so that the keys do not move when an error appears.
  message: { minHeight: 38 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    paddingTop: spacing.xs,
  },
});
