import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { SymbolPickerDialog } from '../../components/symbols/SymbolPickerDialog';
import type { ImageFile } from '../../domain/buttonDraft';
import { useDialogs } from '../../hooks/useDialogs';
import { useImageImport } from '../../hooks/useImageImport';
import { spacing } from '../../styles/tokens';
import { SourceTile } from './SourceTile';

const SOURCES = [
  { name: 'symbols', icon: 'emoticon-outline' },
  { name: 'camera', icon: 'camera-outline' },
  { name: 'photos', icon: 'image-outline' },
  { name: 'clipboard', icon: 'clipboard-outline' },
] as const;

interface PictureCardProps {
  /** The button's text, from which the symbol search starts. */
  text: string;
  hasImage: boolean;
  onChange(image: ImageFile | null): void;
}

export function PictureCard({ text, hasImage, onChange }: PictureCardProps) {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const { getImage, busySource } = useImageImport();

  function pickSymbol() {
    return dialogs.open<ImageFile | null>(close => (
      <SymbolPickerDialog initialQuery={text} onClose={close} />
    ));
  }

  async function chooseImage(source: (typeof SOURCES)[number]['name']) {
    const image = await (source === 'symbols'
      ? pickSymbol()
      : getImage(source));
    if (image) {
      onChange(image);
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.sources}>
        {SOURCES.map(({ name, icon }) => (
          <SourceTile
            key={name}
            icon={icon}
            label={t(`media.sources.${name}`)}
            isBusy={busySource === name}
            isDisabled={busySource !== null}
            onPress={() => chooseImage(name)}
          />
        ))}
      </View>
      {hasImage && (
        <ActionButton
          variant="plain"
          icon="image-remove-outline"
          label={t('media.removePicture')}
          onPress={() => onChange(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: 0 },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
