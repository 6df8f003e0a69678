import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Image, StyleSheet, View } from 'react-native';
import type { ImageFile } from '../../domain/buttonDraft';
import { IMAGE_RADIUS_RATIO } from '../../domain/choiceLayout';
import { scaleToFit, type Size } from '../../domain/geometry';
import { useServices } from '../../hooks/useServices';
import { colors } from '../../styles/tokens';
import { Icon } from '../Icon';
import { SvgFile } from './SvgFile';

interface ChoiceImageProps {
  image: ImageFile;
  bounds: Size;
  isOnDarkColor: boolean;
}

/** Centres the whole picture in `bounds`. A picture that cannot be drawn becomes a placeholder. */
export function ChoiceImage({
  image,
  bounds,
  isOnDarkColor,
}: ChoiceImageProps) {
  const { fileSystem } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const size = scaleToFit(image, bounds);
  const shortSide = Math.min(size.width, size.height);
  const placeholder = (
    <Icon
      name="image-off-outline"
      size={shortSide / 2}
      color={colors.secondaryText}
    />
  );

  const picture = image.path.endsWith('.svg') ? (
    <ErrorBoundary fallback={placeholder}>
      <SvgFile path={image.path} size={size} fallback={placeholder} />
    </ErrorBoundary>
  ) : (
    <Image
      source={{ uri: fileSystem.getUri(image.path) }}
      resizeMode="contain"
      resizeMethod="resize"
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      onError={() => setHasFailed(true)}
      style={size}
    />
  );

  return (
    <View aria-hidden style={[styles.centered, bounds]}>
      <View
        style={[
          styles.centered,
          styles.frame,
          // A black outline in a transparent picture needs a light backing.
          isOnDarkColor && styles.backing,
          size,
          { borderRadius: shortSide * IMAGE_RADIUS_RATIO },
        ]}
      >
        {hasFailed ? placeholder : picture}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  frame: { overflow: 'hidden' },
  backing: { backgroundColor: colors.card },
});
