import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  SYMBOL_CATEGORIES,
  type SymbolCategory,
} from '../../domain/symbols/symbol';
import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { OptionRow } from './OptionRow';
import { OptionTile } from './OptionTile';

const ICONS: Record<SymbolCategory, IconName> = {
  everyday: 'star-outline',
  feelings: 'emoticon-outline',
  people: 'account-outline',
  food: 'food-apple-outline',
  activities: 'soccer',
  nature: 'paw-outline',
  places: 'car-outline',
  objects: 'lightbulb-outline',
  signs: 'shape-outline',
  flags: 'flag-outline',
};

interface CategoryRowProps {
  selectedCategory: SymbolCategory;
  onSelect(category: SymbolCategory): void;
}

export function CategoryRow({ selectedCategory, onSelect }: CategoryRowProps) {
  const { t } = useTranslation();
  return (
    <OptionRow role="radiogroup" label={t('symbols.picker.category')}>
      {SYMBOL_CATEGORIES.map(category => (
        <OptionTile
          key={category}
          label={t(`symbols.categories.${category}`)}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
          style={styles.tile}
        >
          <Icon name={ICONS[category]} />
          {category === selectedCategory && (
            <AppText variant="caption" color={colors.primaryText}>
              {t(`symbols.categories.${category}`)}
            </AppText>
          )}
        </OptionTile>
      ))}
    </OptionRow>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
