import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Control } from '../Control';

const DIGIT_ROWS = ['123', '456', '789'];

interface KeypadProps {
  isDisabled: boolean;
  onDigit(digit: string): void;
  onErase(): void;
}

export function Keypad({ isDisabled, onDigit, onErase }: KeypadProps) {
  const { t } = useTranslation();

  const renderDigit = (digit: string) => (
    <Control
      key={digit}
      label={digit}
      disabled={isDisabled}
      onPress={() => onDigit(digit)}
      style={[styles.cell, styles.key]}
    >
      <AppText variant="screenTitle">{digit}</AppText>
    </Control>
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.cell} />
        {renderDigit('0')}
        <Control
          label={t('lock.erase')}
          disabled={isDisabled}
          onPress={onErase}
          style={[styles.cell, styles.key]}
        >
          <Icon name="backspace-outline" color={colors.text} />
        </Control>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
  key: {
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.neutralFill,
  },
});
