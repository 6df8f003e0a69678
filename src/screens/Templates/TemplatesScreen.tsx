import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TemplateGrid } from '../../components/symbols/TemplateGrid';
import type { StackScreenProps } from '../../navigation/routes';
import { colors } from '../../styles/tokens';

export function TemplatesScreen({ navigation }: StackScreenProps<'Templates'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('symbols.templates.title')} onBack={navigation.goBack}>
      <ScrollContent>
        <AppText color={colors.secondaryText}>
          {t('symbols.templates.hint')}
        </AppText>
        <TemplateGrid
          onCreated={boardId => navigation.replace('Player', { boardId })}
        />
      </ScrollContent>
    </Screen>
  );
}
