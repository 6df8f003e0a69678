import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { LabeledButton } from '../../components/LabeledButton';
import { ButtonSearchGrid } from '../../components/buttonGrid/ButtonSearchGrid';
import { Screen } from '../../components/Screen';
import type { Button } from '../../domain/button';
import { useButtonSearch } from '../../hooks/useButtonSearch';

export function ButtonsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useButtonSearch();
  const editButton = useCallback(
    ({ id }: Button) => navigation.navigate('ButtonEditor', { buttonId: id }),
    [navigation],
  );

  return (
    <Screen
      title={t('buttons.title')}
      primaryAction={
        <LabeledButton
          icon="plus"
          label={t('buttons.newButton')}
          onPress={() =>
            navigation.navigate('ButtonEditor', { initialText: search.query })
          }
        />
      }
    >
      <ButtonSearchGrid search={search} onSelect={editButton} />
    </Screen>
  );
}
