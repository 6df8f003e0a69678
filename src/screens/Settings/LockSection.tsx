import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { BoardChoiceRow } from '../../components/settings/BoardChoiceRow';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { useLock } from '../../hooks/useLock';
import { useSettings } from '../../hooks/useSettings';
import { useAppSelector } from '../../store/hooks';
import { selectBoards } from '../../store/selectors';

export function LockSection() {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  const boards = useAppSelector(selectBoards);
  const { changePasscode, requestLock } = useLock();

  return (
    <SettingsSection
      title={t('lock.title')}
      footnote={t(
        Platform.OS === 'android' ? 'lock.guidanceAndroid' : 'lock.guidanceIos',
      )}
    >
      <SettingsRow
        icon="dialpad"
        label={t(
          settings.hasPasscode ? 'lock.changePasscode' : 'lock.setPasscode',
        )}
        onPress={changePasscode}
      />
      <BoardChoiceRow
        icon="star-outline"
        label={t('lock.startBoard')}
        noneLabel={t('lock.firstBoard')}
        boards={boards}
        boardId={settings.startBoardId}
        onChange={startBoardId => changeSettings({ startBoardId })}
      />
      <SettingsRow
        icon="lock-outline"
        label={t('lock.lockNow')}
        hasChevron={false}
        onPress={requestLock}
      />
    </SettingsSection>
  );
}
