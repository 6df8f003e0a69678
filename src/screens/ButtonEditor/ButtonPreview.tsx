import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChoiceFace } from '../../components/choice/ChoiceFace';
import type { ButtonDraft } from '../../domain/buttonDraft';
import { computeChoiceLayout } from '../../domain/choiceLayout';
import { computePlayerLayout } from '../../domain/player/playerLayout';
import { collapseWhitespace } from '../../domain/text';
import { useColumnWidth } from '../../hooks/useContentWidth';
import { colors, radii, spacing } from '../../styles/tokens';

/** Shows the button as a square whose side is the short side of a Player button on this screen. */
export function ButtonPreview({ draft }: { draft: ButtonDraft }) {
  const { t } = useTranslation();
  const { slots } = computePlayerLayout({
    screen: useWindowDimensions(),
    insets: useSafeAreaInsets(),
    layout: 4,
    hasCaptions: false,
    stacksTwoButtons: false,
    hasWideGap: false,
  });
  const maxSide = useColumnWidth() - 2 * spacing.md;
  const side = Math.min(slots[0].width, slots[0].height, maxSide);
  const content = { ...draft, text: collapseWhitespace(draft.text) };
  const layout = computeChoiceLayout({ width: side, height: side }, [content]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('buttons.editor.preview')}
      style={styles.stage}
    >
      <ChoiceFace content={content} layout={layout} variant="player" />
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
});
