import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { ChoiceLayout } from '../../domain/choiceLayout';
import type { Rect } from '../../domain/geometry';
import type { SendPlayerEvent } from '../../hooks/player/usePlayerMachine';
import type { PlayerScheme } from '../../styles/playerTokens';
import { ChoiceFace, type FaceContent } from '../choice/ChoiceFace';
import { Highlight, RING_WIDTH } from './Highlight';
import { HoldRing } from './HoldRing';
import { getRectStyle } from './rectStyle';
import { ScanMarker } from './ScanMarker';

/** Keeps the ring clear of a caption. */
const CAPTIONED_OUTSET = 3;
const HOLD_RING_RATIO = 0.7;
const MAX_HOLD_RING_DIAMETER = 220;

interface LiveSlotProps {
  slotIndex: number;
  /** Undefined beyond the board's layout. */
  rect: Rect | undefined;
  content: FaceContent | null;
  label: string;
  caption: string | undefined;
  choiceLayout: ChoiceLayout;
  scheme: PlayerScheme;
  isHighlighted: boolean;
  isMarked: boolean;
  /** The duration of the hold in progress. */
  holdMs: number | null;
  send: SendPlayerEvent;
}

/** One accessibility element. Contacts are handled by the board around it. */
export const LiveSlot = memo(function LiveSlotView({
  slotIndex,
  rect,
  content,
  label,
  caption,
  choiceLayout,
  scheme,
  isHighlighted,
  isMarked,
  holdMs,
  send,
}: LiveSlotProps) {
  const isFilled = content !== null;
  const { size } = choiceLayout;
  const outset = caption === undefined ? RING_WIDTH : CAPTIONED_OUTSET;
  const activate = () => send({ type: 'activation', target: slotIndex });

  return (
    <Pressable
      testID={rect && `slot-${slotIndex}`}
      accessible={isFilled}
      focusable={isFilled}
      disabled={!isFilled}
      aria-hidden={!isFilled}
      role={isFilled ? 'button' : undefined}
      aria-label={isFilled ? label : undefined}
      accessibilityHint={caption}
      onPress={activate}
      onAccessibilityTap={activate}
      style={rect && getRectStyle(rect)}
    >
      {content && (
        <View style={styles.content}>
          <ChoiceFace
            content={content}
            layout={choiceLayout}
            variant="player"
          />
          {isHighlighted && <Highlight scheme={scheme} outset={outset} />}
          {isMarked && (
            <ScanMarker
              buttonSize={size}
              scheme={scheme}
              outset={isHighlighted ? outset - RING_WIDTH : outset}
            />
          )}
          {holdMs !== null && (
            <View style={styles.holdRing}>
              <HoldRing
                diameter={Math.min(
                  Math.min(size.width, size.height) * HOLD_RING_RATIO,
                  MAX_HOLD_RING_DIAMETER,
                )}
                durationMs={holdMs}
                color={scheme.highlight}
                trackColor={scheme.ground}
              />
            </View>
          )}
        </View>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  content: { pointerEvents: 'none' },
  holdRing: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
