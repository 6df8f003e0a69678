import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { normalizeForSearch } from '../../domain/text';
import { colors, spacing, type Tone } from '../../styles/tokens';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { RadioOption } from '../RadioOption';
import { SearchField } from '../SearchField';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';

/** With more choices than this, the dialog becomes a searchable list. */
const MAX_PLAIN_CHOICE_COUNT = 8;

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChoiceDialogProps<Value> {
  icon: IconName;
  tone?: Tone;
  title: string;
  choices: Choice<Value>[];
  value: Value;
  onClose(choice?: Choice<Value>): void;
}

export function ChoiceDialog<Value>({
  choices,
  value,
  onClose,
  ...heading
}: ChoiceDialogProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const hasList = choices.length > MAX_PLAIN_CHOICE_COUNT;
  const searchKeys = useMemo(
    () => choices.map(choice => normalizeForSearch(choice.label)),
    [choices],
  );
  const queryKey = normalizeForSearch(query);
  const matches = choices.filter((_, index) =>
    searchKeys[index].includes(queryKey),
  );

  const renderChoice = (choice: Choice<Value>) => (
    <View key={String(choice.value)} style={styles.choice}>
      <RadioOption
        label={choice.label}
        description={choice.description}
        isSelected={choice.value === value}
        onSelect={() => onClose(choice)}
      />
    </View>
  );

  return (
    <Dialog
      {...heading}
      hasList={hasList}
      actions={<DialogActions onCancel={() => onClose()} />}
    >
      {hasList ? (
        <FlashList
          data={matches}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => renderChoice(item)}
          ListHeaderComponent={
            <View style={styles.choice}>
              <SearchField
                label={t('common.search')}
                value={query}
                onChangeText={setQuery}
                isOnCard
              />
            </View>
          }
          ListEmptyComponent={
            <AppText color={colors.secondaryText} isCentered>
              {t('common.noMatches')}
            </AppText>
          }
        />
      ) : (
        <View>{choices.map(renderChoice)}</View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  choice: { paddingBottom: spacing.sm },
});
