import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LabeledButton } from '../../components/LabeledButton';
import { RadioOption } from '../../components/RadioOption';
import { spacing } from '../../styles/tokens';

interface VoiceOptionProps {
  name: string;
  description: string;
  isSelected: boolean;
  onSelect(): void;
  onTest(): void;
}

export function VoiceOption({ name, onTest, ...option }: VoiceOptionProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.option}>
        <RadioOption label={name} {...option} />
      </View>
      <LabeledButton
        variant="tonal"
        icon="volume-high"
        label={t('settings.speech.test')}
        spokenLabel={t('settings.speech.testVoice', { name })}
        onPress={onTest}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.xs,
  },
  option: { flexGrow: 1, flexBasis: '55%' },
});
