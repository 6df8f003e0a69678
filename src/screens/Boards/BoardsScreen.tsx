import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LabeledButton } from '../../components/LabeledButton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useLock } from '../../hooks/useLock';
import { useAppSelector } from '../../store/hooks';
import { selectBoards } from '../../store/selectors';
import { BoardList } from './BoardList';
import { DataLossNotice } from './DataLossNotice';
import { EmptyBoards } from './EmptyBoards';

export function BoardsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const boards = useAppSelector(selectBoards);
  const { requestLock } = useLock();

  if (boards.length === 0) {
    return (
      <Screen title={t('boards.title')}>
        <EmptyBoards />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('boards.title')}
      tools={
        <>
          <IconButton
            icon="view-grid-plus-outline"
            label={t('boards.templates')}
            onPress={() => navigation.navigate('Templates')}
          />
          <IconButton
            icon="lock-open-variant-outline"
            label={t('lock.lockNow')}
            onPress={requestLock}
          />
        </>
      }
      secondaryAction={
        <LabeledButton
          variant="secondary"
          icon="lightning-bolt"
          label={t('boards.quickChoice')}
          onPress={() => navigation.navigate('QuickChoice')}
        />
      }
      primaryAction={
        <LabeledButton
          icon="plus"
          label={t('boards.newBoard')}
          onPress={() => navigation.navigate('BoardEditor', {})}
        />
      }
    >
      <BoardList boards={boards} header={<DataLossNotice />} />
    </Screen>
  );
}
