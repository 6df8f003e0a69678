import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../components/Columns';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { AccessSection } from './AccessSection';
import { BackupSection } from './BackupSection';
import { LockSection } from './LockSection';
import { SpeechSection } from './SpeechSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <Columns
          first={
            <>
              <LockSection />
              <SpeechSection />
            </>
          }
          second={
            <>
              <AccessSection />
              <BackupSection />
              <SettingsSection>
                <SettingsRow
                  icon="information-outline"
                  tone="neutral"
                  label={t('about.title')}
                  onPress={() => navigation.navigate('About')}
                />
              </SettingsSection>
            </>
          }
        />
      </ScrollContent>
    </Screen>
  );
}
