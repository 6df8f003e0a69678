import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IMAGE_SOURCE_ICONS } from '../../components/imageSourceIcons';
import type { useImageChoice } from '../../hooks/useImageChoice';
import { spacing } from '../../styles/tokens';
import { SourceTile } from './SourceTile';

const SOURCES = ['symbols', 'camera', 'photos', 'clipboard'] as const;

type PictureCardProps = ReturnType<typeof useImageChoice>;

export function PictureCard({ chooseImage, busySource }: PictureCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {SOURCES.map(source => (
        <SourceTile
          key={source}
          icon={IMAGE_SOURCE_ICONS[source]}
          label={t(`media.sources.${source}`)}
          isBusy={busySource === source}
          isDisabled={busySource !== null}
          onPress={() => chooseImage(source)}
        />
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
});
