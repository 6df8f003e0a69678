import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { LabeledButton } from '../../components/LabeledButton';
import { ButtonSearchGrid } from '../../components/buttonGrid/ButtonSearchGrid';
import { Screen } from '../../components/Screen';
import type { Button } from '../../domain/button';
import { useButtonSearch } from '../../hooks/useButtonSearch';
import { fillSlot } from '../../navigation/fillSlot';
import type { StackScreenProps } from '../../navigation/routes';

export function ButtonPickerScreen({
  navigation,
  route,
}: StackScreenProps<'ButtonPicker'>) {
  const { t } = useTranslation();
  const { target } = route.params;
  const search = useButtonSearch();
  const pickButton = useCallback(
    (button: Button) => navigation.dispatch(fillSlot(target, button.id)),
    [navigation, target],
  );

  return (
    <Screen
      title={t('buttons.pickerTitle')}
      onBack={navigation.goBack}
      primaryAction={
        <LabeledButton
          icon="plus"
          label={t('buttons.newButton')}
          onPress={() =>
            navigation.navigate('ButtonEditor', {
              initialText: search.query,
              target,
            })
          }
        />
      }
    >
      <ButtonSearchGrid search={search} onSelect={pickButton} />
    </Screen>
  );
}
