import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import packageJson from '../../../package.json';
import { AppText } from '../../components/AppText';
import { Columns } from '../../components/Columns';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { BoardsIllustration } from '../../components/symbols/BoardsIllustration';
import type { StackScreenProps } from '../../navigation/routes';
import { colors, spacing } from '../../styles/tokens';
import { TextCard } from './TextCard';

export function AboutScreen({ navigation }: StackScreenProps<'About'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')} onBack={navigation.goBack}>
      <ScrollContent>
        <View style={styles.identity}>
          <BoardsIllustration />
          <AppText variant="tabTitle">Sayso</AppText>
          <AppText color={colors.secondaryText} isCentered>
            {t('about.tagline')}
          </AppText>
          <AppText variant="hint" color={colors.secondaryText}>
            {t('about.version', { version: packageJson.version })}
          </AppText>
        </View>
        <Columns
          first={
            <TextCard
              icon="shield-check-outline"
              tone="success"
              title={t('about.privacy.title')}
              paragraphs={[
                t('about.privacy.collection'),
                t('about.privacy.storage'),
                t('about.privacy.backup'),
              ]}
            />
          }
          second={
            <TextCard
              icon="heart-outline"
              tone="access"
              title={t('about.credits.title')}
              paragraphs={[
                t('about.credits.symbols'),
                t('about.credits.keywords'),
                t('about.credits.font'),
                t('about.credits.icons'),
              ]}
            />
          }
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
});
