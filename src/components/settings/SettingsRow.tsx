import { StyleSheet } from 'react-native';
import { colors } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Control } from '../Control';
import { RowContent, type RowHeading } from './RowContent';

interface SettingsRowProps extends RowHeading {
  value?: string;
  onPress(): void;
  /** False for a row that acts at once instead of leading somewhere. */
  hasChevron?: boolean;
  /** Disables the row and replaces its hint. */
  disabledReason?: string;
}

export function SettingsRow({
  value,
  onPress,
  hasChevron = true,
  disabledReason,
  ...heading
}: SettingsRowProps) {
  const isDisabled = disabledReason !== undefined;
  const hint = disabledReason ?? heading.hint;
  return (
    <Control
      label={heading.label}
      accessibilityValue={{ text: value }}
      accessibilityHint={hint}
      disabled={isDisabled}
      style={styles.row}
      onPress={onPress}
    >
      <RowContent
        {...heading}
        hint={hint}
        tone={isDisabled ? 'neutral' : heading.tone}
        detail={
          value !== undefined && (
            <AppText
              variant="hint"
              color={colors.secondaryText}
              style={styles.value}
            >
              {value}
            </AppText>
          )
        }
        accessory={
          hasChevron &&
          !isDisabled && (
            <Icon name="chevron-right" color={colors.inputBorder} />
          )
        }
      />
    </Control>
  );
}

const styles = StyleSheet.create({
  // A disabled row is not dimmed, so that its reason stays legible.
  row: { opacity: 1 },
  value: { maxWidth: '100%' },
});
