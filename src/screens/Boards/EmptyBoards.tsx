import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LabeledButton } from '../../components/LabeledButton';
import { ActionRow } from '../../components/ActionRow';
import { AppText } from '../../components/AppText';
import { ScrollContent } from '../../components/ScrollContent';
import { BoardsIllustration } from '../../components/symbols/BoardsIllustration';
import { TemplateGrid } from '../../components/symbols/TemplateGrid';
import { useIsShort } from '../../hooks/useIsShort';
import { colors, spacing } from '../../styles/tokens';
import { DataLossNotice } from './DataLossNotice';

export function EmptyBoards() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShort = useIsShort();
  const Actions = isShort ? ActionRow : View;

  return (
    <ScrollContent>
      <DataLossNotice />
      <View style={[styles.welcome, isShort && styles.shortWelcome]}>
        <BoardsIllustration />
        <View style={[styles.texts, isShort && styles.shortTexts]}>
          <AppText variant="screenTitle" role="heading" isCentered>
            {t('boards.empty.title')}
          </AppText>
          <AppText
            color={colors.secondaryText}
            isCentered
            style={styles.message}
          >
            {t('boards.empty.message')}
          </AppText>
          <Actions>
            <LabeledButton
              icon="plus"
              label={t('boards.empty.create')}
              onPress={() => navigation.navigate('BoardEditor', {})}
              style={styles.action}
            />
            <LabeledButton
              variant="secondary"
              icon="lightning-bolt"
              label={t('boards.quickChoice')}
              onPress={() => navigation.navigate('QuickChoice')}
              style={styles.action}
            />
          </Actions>
        </View>
      </View>
      <AppText
        variant="caption"
        role="heading"
        color={colors.secondaryText}
        style={styles.templatesHeading}
      >
        {t('boards.empty.templates')}
      </AppText>
      <TemplateGrid
        onCreated={boardId => navigation.navigate('Player', { boardId })}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  shortWelcome: { flexDirection: 'row', gap: spacing.xl },
  texts: { width: '100%', maxWidth: 440, gap: spacing.xs },
  shortTexts: { flexShrink: 1 },
  message: { maxWidth: 340, alignSelf: 'center' },
  action: { marginTop: spacing.md },
  templatesHeading: { marginTop: spacing.xs, paddingHorizontal: spacing.sm },
});
