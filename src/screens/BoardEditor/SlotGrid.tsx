import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, CARD_PADDING } from '../../components/Card';
import { ChoiceFace } from '../../components/choice/ChoiceFace';
import { EmptySlot } from '../../components/choice/EmptySlot';
import { Control } from '../../components/Control';
import { type BoardDraft, getStepCaptions } from '../../domain/board';
import type { ButtonDraft } from '../../domain/buttonDraft';
import { computeThumbnailLayout } from '../../domain/choiceLayout';
import { useColumnWidth } from '../../hooks/useContentWidth';
import { getButtonName } from '../../localization/formatting';
import { colors, spacing } from '../../styles/tokens';

const SLOT_ASPECT_RATIOS = { 2: 1, 4: 1.33 };

interface SlotGridProps {
  draft: BoardDraft;
  contents: (ButtonDraft | null)[];
  onPress(slotIndex: number): void;
}

export function SlotGrid({ draft, contents, onPress }: SlotGridProps) {
  const { t } = useTranslation();
  const gridWidth = useColumnWidth() - 2 * CARD_PADDING;
  const width = Math.floor((gridWidth - spacing.md) / 2);
  const size = { width, height: width / SLOT_ASPECT_RATIOS[draft.layout] };
  const layout = computeThumbnailLayout(size, contents);
  const captions = getStepCaptions(draft);

  return (
    <Card style={styles.grid}>
      {contents.map((content, slotIndex) => (
        <View key={slotIndex} style={[styles.slot, { width }]}>
          {captions.length > 0 && (
            <AppText variant="caption" color={colors.secondaryText} isCentered>
              {t(`common.captions.${captions[slotIndex]}`)}
            </AppText>
          )}
          <Control
            label={content ? getButtonName(t, content) : t('boards.emptySlot')}
            accessibilityHint={t('boards.editor.slot', {
              number: slotIndex + 1,
            })}
            onPress={() => onPress(slotIndex)}
          >
            {content ? (
              <ChoiceFace
                content={content}
                layout={layout}
                variant="thumbnail"
              />
            ) : (
              <EmptySlot size={size} isEditable />
            )}
          </Control>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  slot: { justifyContent: 'flex-end', gap: spacing.xs },
});
