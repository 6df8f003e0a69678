import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PASSCODE_LENGTH } from '../../domain/lockout';
import { colors, radii, spacing } from '../../styles/tokens';

export function PasscodeDots({ filledCount }: { filledCount: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('lock.digitCount', { entered: filledCount })}
      style={styles.row}
    >
      {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < filledCount && styles.filledDot]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.xs },
  dot: {
    width: 18,
    height: 18,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.pill,
  },
  filledDot: { backgroundColor: colors.primary },
});
