import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MAX_TEXT_LENGTH } from '../../domain/button';
import type { ImageFile } from '../../domain/buttonDraft';
import { truncateText } from '../../domain/text';
import { useIsWide } from '../../hooks/useIsWide';
import { useServices } from '../../hooks/useServices';
import { useSymbolCatalog } from '../../hooks/useSymbolCatalog';
import { writeSymbolFile } from '../../services/symbolFile';
import { colors, spacing } from '../../styles/tokens';
import { LabeledButton } from '../LabeledButton';
import { Dialog } from '../dialogs/Dialog';
import { Notice } from '../Notice';
import { SearchField } from '../SearchField';
import { SymbolBrowser } from './SymbolBrowser';

interface SymbolPickerDialogProps {
  initialQuery: string;
  onClose(image: ImageFile | null): void;
}

export function SymbolPickerDialog({
  initialQuery,
  onClose,
}: SymbolPickerDialogProps) {
  const { t } = useTranslation();
  const services = useServices();
  const isWide = useIsWide();
  const { catalog, hasFailed } = useSymbolCatalog();
  const [searchText, setSearchText] = useState(initialQuery);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const query = useDeferredValue(searchText.trim());

  function selectSymbol(svg: string): void {
    writeSymbolFile(services, svg).then(onClose, () => setHasWriteFailed(true));
  }

  // In landscape the button sits beside the search field, to leave height for the grid.
  const cancelButton = (
    <LabeledButton
      variant="tonal"
      label={t('common.cancel')}
      onPress={() => onClose(null)}
    />
  );

  return (
    <Dialog
      title={t('media.sources.symbols')}
      hasList
      actions={!isWide && cancelButton}
    >
      <View style={styles.searchRow}>
        <View style={styles.fill}>
          <SearchField
            label={t('symbols.picker.search')}
            value={searchText}
            onChangeText={text =>
              setSearchText(truncateText(text, MAX_TEXT_LENGTH))
            }
            isOnCard
          />
        </View>
        {isWide && cancelButton}
      </View>
      {hasFailed && <Notice tone="danger" message={t('symbols.loadFailed')} />}
      {hasWriteFailed && (
        <Notice tone="danger" message={t('common.saveFailed')} />
      )}
      {catalog && (
        <SymbolBrowser
          catalog={catalog}
          query={query}
          onSelect={selectSymbol}
        />
      )}
      {!catalog && !hasFailed && (
        <ActivityIndicator
          aria-label={t('symbols.picker.loading')}
          size="large"
          color={colors.primary}
          style={styles.fill}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
