import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Control } from './Control';

const MARKS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: {
    selected: 'checkbox-marked',
    unselected: 'checkbox-blank-outline',
  },
} satisfies Record<string, Record<string, IconName>>;

interface RadioOptionProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onSelect(): void;
  role?: keyof typeof MARKS;
  /** A decoration at the end of the row. */
  accessory?: ReactNode;
}

/** An outlined choice with a radio mark or a tick box. */
export function RadioOption({
  label,
  description,
  isSelected,
  onSelect,
  role = 'radio',
  accessory,
}: RadioOptionProps) {
  return (
    <Control
      role={role}
      label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Icon
        name={MARKS[role][isSelected ? 'selected' : 'unselected']}
        color={isSelected ? colors.primary : colors.inputBorder}
      />
      <View style={styles.texts}>
        <AppText variant="label">{label}</AppText>
        {description !== undefined && (
          <AppText variant="hint" color={colors.secondaryText}>
            {description}
          </AppText>
        )}
      </View>
      {accessory}
    </Control>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.separator,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  selectedOption: {
    borderColor: colors.primary,
    backgroundColor: colors.ground,
  },
  texts: { flex: 1 },
});
