import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IMAGE_SOURCE_ICONS } from '../../components/imageSourceIcons';
import type { useImageChoice } from '../../hooks/useImageChoice';
import { spacing } from '../../styles/tokens';
import { SourceTile } from './SourceTile';

/** In pairs, so that tiles that do not fit on one row wrap into two even rows. */
const SOURCE_PAIRS = [
  ['symbols', 'camera'],
  ['photos', 'clipboard'],
] as const;

type PictureCardProps = ReturnType<typeof useImageChoice>;

export function PictureCard({ chooseImage, busySource }: PictureCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {SOURCE_PAIRS.map(pair => (
        <View key={pair[0]} style={styles.pair}>
          {pair.map(source => (
            <SourceTile
              key={source}
              icon={IMAGE_SOURCE_ICONS[source]}
              label={t(`media.sources.${source}`)}
              isBusy={busySource === source}
              isDisabled={busySource !== null}
              onPress={() => chooseImage(source)}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  pair: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
});
