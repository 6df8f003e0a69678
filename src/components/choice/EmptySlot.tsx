import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../domain/geometry';
import { colors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface EmptySlotProps {
  size: Size;
  /** Shows that a press fills the slot. */
  isEditable?: boolean;
}

export function EmptySlot({ size, isEditable = false }: EmptySlotProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.slot, isEditable && styles.editableSlot, size]}>
      {isEditable && (
        <>
          <Icon name="plus" size={28} />
          <AppText
            variant="caption"
            color={colors.primaryText}
            maxFontSizeMultiplier={1.4}
            isCentered
          >
            {t('boards.emptySlot')}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.track,
    borderRadius: radii.control,
  },
  editableSlot: {
    borderColor: colors.inputBorder,
    backgroundColor: colors.neutralFill,
  },
});
