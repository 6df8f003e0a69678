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
}

export function SettingsRow({
  value,
  onPress,
  hasChevron = true,
  ...heading
}: SettingsRowProps) {
  return (
    <Touchable
      label={heading.label}
      accessibilityValue={{ text: value }}
      accessibilityHint={heading.hint}
      onPress={onPress}
    >
      <RowContent
        {...heading}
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
