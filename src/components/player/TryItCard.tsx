import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createButtonDraft } from '../../domain/buttonDraft';
import { SWATCHES } from '../../domain/color';
import { computeSampleLayout } from '../../domain/player/playerLayout';
import type { PortableSettings } from '../../domain/settings';
import { useLiveBoard } from '../../hooks/player/useLiveBoard';
import { colors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Card, CARD_PADDING } from '../Card';
import { LiveBoard } from './LiveBoard';

const SAMPLE_BOARD_ID = 'sample';

interface TryItCardProps {
  width: number;
  boardHeight: number;
  isStacked: boolean;
  settings: PortableSettings;
  /** What to do with the board. */
  instruction: string;
}

export function TryItCard({
  width,
  boardHeight,
  isStacked,
  settings,
  instruction,
}: TryItCardProps) {
  const { t } = useTranslation();
  const { hasWideGap } = settings;
  const contents = useMemo(
    () => [
      createButtonDraft(t('access.tryIt.yes'), SWATCHES.green),
      createButtonDraft(t('access.tryIt.no'), SWATCHES.coral),
    ],
    [t],
  );
  const size = useMemo(
    () => ({ width: width - 2 * CARD_PADDING, height: boardHeight }),
    [width, boardHeight],
  );
  const layout = useMemo(
    () => computeSampleLayout(size, { isStacked, hasWideGap }),
    [size, isStacked, hasWideGap],
  );
  const controller = useLiveBoard({
    boardId: SAMPLE_BOARD_ID,
    startBoardId: SAMPLE_BOARD_ID,
    contents,
    size,
    layout,
    settings,
    isActive: true,
  });

  return (
    <Card style={[styles.card, { width }]}>
      <AppText variant="cardTitle" role="heading" maxFontSizeMultiplier={1.2}>
        {t('access.tryIt.title')}
      </AppText>
      <View style={[styles.board, size]}>
        <LiveBoard
          controller={controller}
          boardName={t('access.tryIt.title')}
        />
      </View>
      <AppText
        variant="hint"
        color={colors.secondaryText}
        maxFontSizeMultiplier={1.2}
      >
        {controller.view.isScanResting
          ? t('access.tryIt.resting')
          : instruction}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  board: { borderRadius: radii.card, overflow: 'hidden' },
});
