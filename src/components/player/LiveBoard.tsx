import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StepCaption } from '../../domain/board';
import { computeChoiceLayout } from '../../domain/choiceLayout';
import { useBoardTouches } from '../../hooks/player/useBoardTouches';
import type { LiveBoardController } from '../../hooks/player/useLiveBoard';
import { playerSchemes } from '../../styles/playerTokens';
import { LiveSlot } from './LiveSlot';
import { StepCaptionText } from './StepCaptionText';
import { SwitchKeyInput } from './SwitchKeyInput';

/**
 * All four slots stay mounted on every board. Android sends a gesture's later
 * contacts to its first view, and would lose them if a link removed that view.
 */
const SLOT_INDEXES = [0, 1, 2, 3];

interface LiveBoardProps {
  controller: LiveBoardController;
  boardName: string;
  captions?: StepCaption[];
  /** Drawn over the board, and after its buttons in focus order. */
  children?: ReactNode;
}

/** The board that the Player and "Try it" share. It fills its parent. */
export function LiveBoard({
  controller,
  boardName,
  captions = [],
  children,
}: LiveBoardProps) {
  const { t } = useTranslation();
  const { view, send, isActive, contents, layout, settings } = controller;
  const touchProps = useBoardTouches(send, isActive);
  const scheme = playerSchemes[settings.colorScheme];
  const captionTexts = captions.map(caption => t(`common.captions.${caption}`));
  const choiceLayout = useMemo(() => {
    const [{ width, height }] = layout.slots;
    return computeChoiceLayout({ width, height }, contents);
  }, [layout, contents]);

  return (
    <View
      testID="live-board"
      {...touchProps}
      style={[styles.board, { backgroundColor: scheme.ground }]}
    >
      {/* Screen readers order by position, so this group puts the buttons before the exit. */}
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {layout.captions.map((rect, slotIndex) => (
          <StepCaptionText
            key={slotIndex}
            text={captionTexts[slotIndex]}
            rect={rect}
          />
        ))}
        {SLOT_INDEXES.map(slotIndex => (
          <LiveSlot
            key={slotIndex}
            slotIndex={slotIndex}
            rect={layout.slots[slotIndex]}
            content={contents[slotIndex] ?? null}
            label={
              contents[slotIndex]?.text ||
              t('player.pictureLabel', { boardName })
            }
            caption={captionTexts[slotIndex]}
            choiceLayout={choiceLayout}
            scheme={scheme}
            isHighlighted={view.highlightedSlot === slotIndex}
            isMarked={view.markedSlot === slotIndex}
            holdMs={view.heldSlot === slotIndex ? settings.holdMs : null}
            send={send}
          />
        ))}
      </View>
      {children}
      {controller.isScanning && <SwitchKeyInput send={send} />}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
});
