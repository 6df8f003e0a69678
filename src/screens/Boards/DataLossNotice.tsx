import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LabeledButton } from '../../components/LabeledButton';
import { Notice } from '../../components/Notice';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../styles/tokens';

export function DataLossNotice() {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  if (!settings.hasUnreportedDataLoss) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Notice tone="warning" message={t('boards.dataLoss')}>
        <LabeledButton
          variant="secondary"
          label={t('common.ok')}
          onPress={() => changeSettings({ hasUnreportedDataLoss: false })}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.sm },
});
