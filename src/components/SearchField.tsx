import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  cardElevation,
  colors,
  fonts,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../styles/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** Uses a grey fill, for a white surface. */
  isOnCard?: boolean;
}

export function SearchField({
  label,
  value,
  onChangeText,
  isOnCard = false,
}: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.box, isOnCard ? styles.filled : styles.raised]}>
      <Icon name="magnify" color={colors.secondaryText} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        returnKeyType="search"
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          variant="plain"
          color={colors.secondaryText}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
  },
  raised: { backgroundColor: colors.card, ...cardElevation },
  filled: { backgroundColor: colors.neutralFill },
  input: {
    flex: 1,
    minHeight: sizes.primaryTarget,
    paddingHorizontal: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
});
