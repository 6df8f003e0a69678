import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Button } from '../../domain/button';
import type { ButtonSearch } from '../../hooks/useButtonSearch';
import { spacing } from '../../styles/tokens';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../SearchField';
import { ButtonGrid } from './ButtonGrid';

interface ButtonSearchGridProps {
  search: ButtonSearch;
  onSelect(button: Button): void;
}

/** The search field and the grid that the Buttons tab and the picker share. */
export function ButtonSearchGrid({ search, onSelect }: ButtonSearchGridProps) {
  const { t } = useTranslation();
  const { query, setQuery, results, totalCount } = search;

  if (totalCount === 0) {
    return (
      <ScrollView>
        <EmptyState
          icon="gesture-tap-button"
          title={t('buttons.empty.title')}
          message={t('buttons.empty.message')}
        />
      </ScrollView>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('buttons.search', { count: totalCount })}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {results.length > 0 ? (
        <ButtonGrid buttons={results} onSelect={onSelect} />
      ) : (
        <ScrollView>
          <EmptyState
            icon="magnify"
            title={t('buttons.noResults.title')}
            message={t('buttons.noResults.message', { query: query.trim() })}
          />
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
