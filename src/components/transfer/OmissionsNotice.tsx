import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Omissions } from '../../formats/importedSetup';
import { AppText } from '../AppText';
import { Notice } from '../Notice';

export function OmissionsNotice({ omissions }: { omissions: Omissions }) {
  const { t } = useTranslation();
  const kinds = (Object.keys(omissions) as (keyof Omissions)[]).filter(
    kind => omissions[kind] > 0,
  );
  if (kinds.length === 0) {
    return null;
  }
  return (
    <Notice tone="warning" message={t('transfer.import.omissionsTitle')}>
      <View>
        {kinds.map(kind => (
          <AppText key={kind} variant="hint">
            •{' '}
            {t(`transfer.import.omissions.${kind}`, { count: omissions[kind] })}
          </AppText>
        ))}
      </View>
    </Notice>
  );
}
