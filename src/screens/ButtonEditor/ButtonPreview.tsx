import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChoiceFace } from '../../components/choice/ChoiceFace';
import { IconButton } from '../../components/IconButton';
import type { ButtonDraft } from '../../domain/buttonDraft';
import { computeChoiceLayout } from '../../domain/choiceLayout';
import { computePlayerLayout } from '../../domain/player/playerLayout';
import { collapseWhitespace } from '../../domain/text';
import { useColumnWidth } from '../../hooks/useContentWidth';
import { colors, radii, sizes, spacing } from '../../styles/tokens';

interface ButtonPreviewProps {
  draft: ButtonDraft;
  onRemoveImage(): void;
}

/** Shows the button as a square whose side is the short side of a Player button on this screen. */
export function ButtonPreview({ draft, onRemoveImage }: ButtonPreviewProps) {
  const { t } = useTranslation();
  const { slots } = computePlayerLayout({
    screen: useWindowDimensions(),
    insets: useSafeAreaInsets(),
    layout: 4,
    hasCaptions: false,
    stacksTwoButtons: false,
    hasWideGap: false,
  });
  const maxSide = useColumnWidth() - 2 * sizes.target;
  const side = Math.min(slots[0].width, slots[0].height, maxSide);
  const content = { ...draft, text: collapseWhitespace(draft.text) };
  const layout = computeChoiceLayout({ width: side, height: side }, [content]);

  return (
    <View style={styles.stage}>
      <View accessible role="img" aria-label={t('buttons.editor.preview')}>
        <ChoiceFace content={content} layout={layout} variant="player" />
      </View>
      {draft.image && (
        <View style={styles.corner}>
          <IconButton
            icon="image-remove-outline"
            variant="plain"
            color={colors.onPrimary}
            label={t('media.removePicture')}
            onPress={onRemoveImage}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.playerGround,
  },
  corner: { position: 'absolute', top: 0, right: 0 },
});
