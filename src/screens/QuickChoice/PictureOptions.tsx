import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ChoiceImage } from '../../components/choice/ChoiceImage';
import { Icon } from '../../components/Icon';
import { OptionTile } from '../../components/symbols/OptionTile';
import { SymbolImage } from '../../components/symbols/SymbolImage';
import type { ImageFile } from '../../domain/buttonDraft';
import { isDarkColor } from '../../domain/color';
import type { ButtonPlan, Picture } from '../../domain/symbols/buttonPlan';
import type { SymbolCatalog } from '../../domain/symbols/catalog';
import { useServices } from '../../hooks/useServices';
import { useSymbolScale } from '../../hooks/useSymbolScale';
import { resolveButton } from '../../services/buttonMedia';
import { colors, radii, spacing } from '../../styles/tokens';

interface PictureOptionsProps {
  label: string;
  plan: ButtonPlan;
  catalog: SymbolCatalog | null;
  isImporting: boolean;
  onSelect(picture: Picture | null): void;
  onTakePhoto(): void;
}

/** Shared by the saved button's picture, the carer's own picture and the suggestions. */
const PICTURE_TILE_COUNT = 3;
const IMAGE_SIZE = 42;

export function PictureOptions({
  label,
  plan: { text, savedButton, picture },
  catalog,
  isImporting,
  onSelect,
  onTakePhoto,
}: PictureOptionsProps) {
  const { t } = useTranslation();
  const { mediaLibrary } = useServices();
  const imageSize = IMAGE_SIZE * useSymbolScale();
  const savedImage =
    savedButton && resolveButton(mediaLibrary, savedButton).image;
  const ownImage = picture?.kind === 'file' ? picture.image : null;
  const symbolTileCount =
    PICTURE_TILE_COUNT - [savedImage, ownImage].filter(Boolean).length;
  const symbols = useMemo(
    () => catalog?.suggestSymbols(text, symbolTileCount) ?? [],
    [catalog, text, symbolTileCount],
  );
  // A saved button without a picture is reused by choosing "Text only".
  const textOnlyPicture: Picture | null =
    savedButton && !savedImage ? null : { kind: 'none' };

  function renderImageTile(
    tileLabel: string,
    image: ImageFile,
    tilePicture: Picture | null,
    backgroundColor: string,
  ) {
    return (
      <OptionTile
        label={tileLabel}
        isSelected={picture === tilePicture}
        onPress={() => onSelect(tilePicture)}
        style={[styles.tile, { backgroundColor }]}
      >
        <ChoiceImage
          key={image.path}
          image={image}
          bounds={{ width: imageSize, height: imageSize }}
          isOnDarkColor={isDarkColor(backgroundColor)}
        />
      </OptionTile>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, { height: imageSize + spacing.lg }]}
    >
      {savedButton &&
        savedImage &&
        renderImageTile(
          t('symbols.quickChoice.savedPicture'),
          savedImage,
          null,
          savedButton.bgColor,
        )}
      {ownImage &&
        renderImageTile(
          t('symbols.quickChoice.ownPicture'),
          ownImage,
          picture,
          colors.primaryTint,
        )}
      {symbols.map(symbol => (
        <OptionTile
          key={symbol.id}
          label={t('symbols.symbolLabel', { label: symbol.label })}
          isSelected={picture?.kind === 'symbol' && picture.svg === symbol.svg}
          onPress={() => onSelect({ kind: 'symbol', svg: symbol.svg })}
          style={styles.tile}
        >
          <SymbolImage svg={symbol.svg} size={imageSize} />
        </OptionTile>
      ))}
      {Array.from({ length: symbolTileCount - symbols.length }, (_, index) => (
        <View key={index} style={[styles.tile, styles.blankTile]} />
      ))}
      <OptionTile
        label={t('symbols.quickChoice.textOnly')}
        isSelected={picture?.kind === textOnlyPicture?.kind}
        onPress={() => onSelect(textOnlyPicture)}
        style={styles.tile}
      >
        <Icon name="format-text" />
      </OptionTile>
      <OptionTile
        label={t('symbols.quickChoice.takePhoto')}
        onPress={onTakePhoto}
        style={styles.tile}
      >
        {isImporting ? (
          <ActivityIndicator color={colors.primary} aria-hidden />
        ) : (
          <Icon name="camera-outline" />
        )}
      </OptionTile>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  tile: { flex: 1 },
  blankTile: {
    // Matches the padding and border of `OptionTile`, so that all tiles have one width.
    padding: 3,
    borderRadius: radii.control,
    backgroundColor: colors.neutralFill,
  },
});
