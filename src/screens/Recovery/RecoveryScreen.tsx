import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { LabeledButton } from '../../components/LabeledButton';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLock } from '../../hooks/useLock';
import { useAppSelector } from '../../store/hooks';
import { colors, spacing } from '../../styles/tokens';

export function RecoveryScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  const isLocked = useAppSelector(state => state.settings.locked);
  const { requestUnlock } = useLock();
  useAnnouncement(t('common.recovery.title'));

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="lifebuoy"
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
      >
        <LabeledButton
          icon="refresh"
          label={t('common.recovery.retry')}
          onPress={onRetry}
          style={styles.retry}
        />
        {isLocked && (
          <LabeledButton
            variant="secondary"
            icon="lock-open-variant-outline"
            label={t('lock.unlock')}
            onPress={requestUnlock}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.ground },
  content: { flexGrow: 1, justifyContent: 'center' },
  retry: { marginTop: spacing.lg },
});
