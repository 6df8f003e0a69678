import { StyleSheet } from 'react-native';
import { colors } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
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
  const hint = disabledReason ?? heading.hint;
  return (
    <Touchable
      label={heading.label}
      accessibilityValue={{ text: value }}
      accessibilityHint={hint}
      disabled={disabledReason !== undefined}
      onPress={onPress}
    >
      <RowContent
        {...heading}
        hint={hint}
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
          hasChevron && <Icon name="chevron-right" color={colors.inputBorder} />
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '100%' },
});
